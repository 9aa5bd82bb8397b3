import type { AttributeValue, Feature } from '@/contract/features';
import { listPaths } from '@/contract/geometry';
import type { Field, GeometryType } from '@/contract/layers';
import { createSimpleRenderer, type Color, type MapSymbol } from '@/contract/renderer';
import { defineLayer } from '@/domain/demo/sampleLayers';
import { createSymbol } from '@/domain/demo/sampleRenderers';
import { getGeometryType } from '@/domain/geometry/geometryType';

import type { PortalLayer } from './portalMap';

export type LayerInput = Pick<PortalLayer, 'name' | 'features'> & Partial<PortalLayer>;

const LAYER_COLORS: Color[] = [
  [30, 136, 255, 255],
  [34, 177, 76, 255],
  [255, 160, 0, 255],
  [236, 72, 153, 255],
  [0, 176, 185, 255],
  [150, 90, 235, 255],
  [235, 52, 52, 255],
  [190, 205, 30, 255],
  [165, 105, 60, 255],
  [13, 60, 160, 255],
];

function inferFieldType(values: AttributeValue[]): Field['type'] {
  if (values.length === 0 || values.some((value) => typeof value === 'string')) return 'string';
  return values.every(Number.isInteger) ? 'integer' : 'double';
}

function inferFields(features: Feature[]): Field[] {
  const names = new Set(features.flatMap(({ attributes }) => Object.keys(attributes)));
  return [...names].map((name) => {
    const values = features.flatMap(({ attributes }) => attributes[name] ?? []);
    return { name, alias: name, type: inferFieldType(values), codedValues: null };
  });
}

function createDefaultSymbol(geometryType: GeometryType, layerIndex: number): MapSymbol {
  const color = LAYER_COLORS[layerIndex % LAYER_COLORS.length];
  if (geometryType !== 'polygon') return createSymbol(color, geometryType === 'point' ? 10 : 3);
  const [red, green, blue] = color;
  return createSymbol([red, green, blue, 80], 0, { outlineColor: color, outlineWidthPx: 2 });
}

/** Completes a layer from its features. `layerIndex` selects the default colour. */
export function inferLayer(input: LayerInput, layerIndex: number): PortalLayer {
  const { name, features } = input;
  const geometryType = features.length > 0 ? getGeometryType(features[0].geometry) : 'polyline';
  const hasZ = features.some(({ geometry }) =>
    listPaths(geometry).some((part) => part.some((position) => position.length > 2)),
  );
  const renderer = createSimpleRenderer(createDefaultSymbol(geometryType, layerIndex));
  const fields = inferFields(features);
  return { ...defineLayer({ name, geometryType, renderer, fields, hasZ }), ...input };
}
