import {
  BufferAttribute,
  BufferGeometry,
  InstancedBufferGeometry,
  InstancedInterleavedBuffer,
  InterleavedBuffer,
  InterleavedBufferAttribute,
} from 'three';

import type { LayerBuffers } from './buffers/buildLayerBuffers';
import {
  FILL_LAYOUT,
  PATH_LAYOUT,
  PATH_PADDING_COUNT,
  POINT_LAYOUT,
  type VertexLayout,
} from './buffers/vertexLayouts';
import type { PassGeometry } from './drawPasses';

/** Returns null when the layer has nothing for the pass to draw. */
export type GeometryFactory = (description: PassGeometry) => BufferGeometry | null;

function addAttributes(
  geometry: BufferGeometry,
  buffer: InterleavedBuffer,
  layout: VertexLayout,
): BufferGeometry {
  for (const [name, [offset, size]] of Object.entries(layout.attributes)) {
    geometry.setAttribute(name, new InterleavedBufferAttribute(buffer, size, offset));
  }
  return geometry;
}

function createFillGeometry({ records, indices }: LayerBuffers['fills']): BufferGeometry | null {
  if (indices.length === 0) return null;
  const geometry = new BufferGeometry().setIndex(new BufferAttribute(indices, 1));
  return addAttributes(geometry, new InterleavedBuffer(records, FILL_LAYOUT.stride), FILL_LAYOUT);
}

/** The geometries of one factory share their GL buffers: a line is uploaded once for all passes. */
export function createGeometryFactory(buffers: LayerBuffers): GeometryFactory {
  const instanceBuffers = {
    lines: new InstancedInterleavedBuffer(buffers.lines.records, PATH_LAYOUT.stride),
    boundaries: new InstancedInterleavedBuffer(buffers.boundaries.records, PATH_LAYOUT.stride),
    points: new InstancedInterleavedBuffer(buffers.points, POINT_LAYOUT.stride),
  };

  const shapesByFactory = new Map<() => BufferGeometry, BufferGeometry>();

  return (description) => {
    if (description.buffer === 'fills') return createFillGeometry(buffers.fills);
    const buffer = instanceBuffers[description.buffer];
    if (buffer.count === 0) return null;
    const isPointBuffer = description.buffer === 'points';
    const shape = shapesByFactory.get(description.createShape) ?? description.createShape();
    shapesByFactory.set(description.createShape, shape);
    const geometry = new InstancedBufferGeometry();
    geometry.setIndex(shape.index).setAttribute('position', shape.getAttribute('position'));
    geometry.instanceCount = isPointBuffer ? buffer.count : buffer.count - PATH_PADDING_COUNT - 1;
    return addAttributes(geometry, buffer, isPointBuffer ? POINT_LAYOUT : PATH_LAYOUT);
  };
}
