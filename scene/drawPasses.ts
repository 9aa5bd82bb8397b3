import {
  BackSide,
  CustomBlending,
  DoubleSide,
  GLSL3,
  MaxEquation,
  Mesh,
  RawShaderMaterial,
  type BufferGeometry,
  type IUniform,
  type ShaderMaterialParameters,
} from 'three';

import { BAND_SHADER } from './shaders/bandShaders';
import type { ShaderSource } from './shaders/commonShader';
import { DROP_LINE_SHADER } from './shaders/dropLineShader';
import { GROUND_LINE_SHADER, PLAN_LINE_SHADER, TRACE_SHADER } from './shaders/groundLineShaders';
import { FILL_SHADER } from './shaders/groundShaders';
import { FLAT_MARKER_SHADER, PIN_SHADER } from './shaders/markerShaders';
import { RIM_SHADER, SHAFT_SHADER } from './shaders/structureShaders';
import { TRANSLUCENT_TUBE_SHADER, TUBE_SHADER } from './shaders/tubeShader';
import { createBoxShape, createQuadShape, createShaftShape } from './templateShapes';

/** three's visibility layers. The camera selects the channels that one render includes. */
export const CHANNELS = { assets: 0, traces: 1, bands: 2 } as const;

export type PassGeometry =
  | { buffer: 'fills' }
  | { buffer: 'lines' | 'boundaries' | 'points'; createShape(): BufferGeometry };

/** One draw call per layer, whatever its number of features. */
export interface DrawPass {
  geometry: PassGeometry;
  material: ShaderMaterialParameters;
  channel?: number;
}

export type PassMesh = Mesh<BufferGeometry, RawShaderMaterial>;

/** The back faces of a segment's box stay visible when the eye is inside it. */
function createSegmentPass(
  buffer: 'lines' | 'boundaries',
  material: ShaderMaterialParameters,
): DrawPass {
  return {
    geometry: { buffer, createShape: createBoxShape },
    material: { ...material, side: BackSide },
  };
}

function createPointPass(shader: ShaderSource, createShape = createQuadShape): DrawPass {
  return { geometry: { buffer: 'points', createShape }, material: shader };
}

export const DRAW_PASSES = {
  band: {
    geometry: { buffer: 'lines', createShape: createQuadShape },
    // With the maximum instead of a sum, any number of bands is as transparent as one.
    material: { ...BAND_SHADER, blending: CustomBlending, blendEquation: MaxEquation },
    channel: CHANNELS.bands,
  },
  dropLine: {
    geometry: { buffer: 'lines', createShape: createQuadShape },
    material: DROP_LINE_SHADER,
    channel: CHANNELS.traces,
  },
  fill: { geometry: { buffer: 'fills' }, material: FILL_SHADER },
  tube: createSegmentPass('lines', { ...TUBE_SHADER, depthTest: true, depthWrite: true }),
  // It follows the solid tubes of every layer, so it blends over those that are behind it.
  translucentTube: createSegmentPass('lines', { ...TRANSLUCENT_TUBE_SHADER, depthTest: true }),
  trace: { ...createSegmentPass('lines', TRACE_SHADER), channel: CHANNELS.traces },
  groundLine: createSegmentPass('lines', GROUND_LINE_SHADER),
  boundary: createSegmentPass('boundaries', GROUND_LINE_SHADER),
  planLine: createSegmentPass('lines', PLAN_LINE_SHADER),
  planBoundary: createSegmentPass('boundaries', PLAN_LINE_SHADER),
  shaft: createPointPass(SHAFT_SHADER, createShaftShape),
  rim: createPointPass(RIM_SHADER),
  pin: createPointPass(PIN_SHADER),
  flatMarker: createPointPass(FLAT_MARKER_SHADER),
} satisfies Record<string, DrawPass>;

export type PassName = keyof typeof DRAW_PASSES;

/** The shaders position every vertex, so the mesh has no transform and no bounds to cull by. */
export function createPassMesh(
  parameters: ShaderMaterialParameters,
  uniforms: Record<string, IUniform>,
  geometry?: BufferGeometry,
): PassMesh {
  const material = new RawShaderMaterial({
    glslVersion: GLSL3,
    transparent: true,
    premultipliedAlpha: true,
    depthTest: false,
    depthWrite: false,
    side: DoubleSide,
    uniforms,
    ...parameters,
  });
  const mesh = new Mesh(geometry, material);
  mesh.frustumCulled = false;
  return mesh;
}
