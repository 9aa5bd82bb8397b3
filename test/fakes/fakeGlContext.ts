import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { WebGLRenderer } from 'three';

export interface FakeGlContext {
  /** Has only the methods and constants that expo-gl's native code implements. */
  gl: WebGL2RenderingContext;
  /** Buffers, textures, programs, shaders, framebuffers and vertex arrays that are not deleted. */
  liveResources: Set<object>;
  counters: { drawCallCount: number; uploadedByteCount: number };
}

interface FakeShader {
  type: number;
  source: string;
}

interface FakeProgram {
  shaders: FakeShader[];
}

// React Native defines `self`, which three's renderer needs to stop. Its Jest preset does not.
Object.assign(globalThis, { self: globalThis });

const SOURCE_DIRECTORY = path.join(path.dirname(require.resolve('expo-gl/package.json')), 'common');
const RESOURCE_TYPES = ['Buffer', 'Texture', 'Framebuffer', 'Renderbuffer', 'VertexArray'];
const GLSL_TYPES: Record<string, string> = {
  float: 'FLOAT',
  vec2: 'FLOAT_VEC2',
  vec3: 'FLOAT_VEC3',
  vec4: 'FLOAT_VEC4',
  mat3: 'FLOAT_MAT3',
  mat4: 'FLOAT_MAT4',
  sampler2D: 'SAMPLER_2D',
};

function matchNativeSource(filePattern: RegExp, pattern: RegExp): RegExpExecArray[] {
  return readdirSync(SOURCE_DIRECTORY)
    .filter((fileName) => filePattern.test(fileName))
    .flatMap((fileName) => [
      ...readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8').matchAll(pattern),
    ]);
}

const CONSTANTS = Object.fromEntries(
  matchNativeSource(/Constants\.def$/, /^GL_CONSTANT\((\w+)\) \/\* *(-?\w+)/gm).map(
    ([, name, value]) => [name, Number(value)],
  ),
);

// The pattern excludes UNIMPL_NATIVE_METHOD. The native bufferSubData ignores its range arguments.
const METHOD_NAMES = matchNativeSource(/Methods.*\.cpp$/, /^(?:SIMPLE_)?NATIVE_METHOD\(\s*(\w+)/gm)
  .map(([, name]) => name)
  .filter((name) => name !== 'bufferSubData');

/** Reports every declared variable as active, so three uploads at least what a driver needs. */
function listVariables(shaders: FakeShader[], qualifier: 'uniform' | 'in') {
  const pattern = new RegExp(`^\\s*${qualifier} (\\w+) (\\w+);`, 'gm');
  const matches = shaders.flatMap(({ source }) => [...source.matchAll(pattern)]);
  const typesByName = new Map(matches.map(([, type, name]) => [name, CONSTANTS[GLSL_TYPES[type]]]));
  return [...typesByName].map(([name, type]) => ({ name, type, size: 1 }));
}

function listUniforms({ shaders }: FakeProgram) {
  return listVariables(shaders, 'uniform');
}

function listAttributes({ shaders }: FakeProgram) {
  const vertexShaders = shaders.filter(({ type }) => type === CONSTANTS.VERTEX_SHADER);
  return listVariables(vertexShaders, 'in');
}

const QUERY_METHODS = {
  getContextAttributes: () => ({ alpha: true }),
  getExtension: () => null,
  getShaderPrecisionFormat: () => ({ precision: 23 }),
  getProgramInfoLog: () => '',
  getShaderInfoLog: () => '',
  getUniformLocation: () => ({}),
  getActiveUniform: (program: FakeProgram, index: number) => listUniforms(program)[index],
  getActiveAttrib: (program: FakeProgram, index: number) => listAttributes(program)[index],
  getAttribLocation: (program: FakeProgram, name: string) =>
    listAttributes(program).findIndex((attribute) => attribute.name === name),
  getParameter(parameter: number) {
    if (parameter === CONSTANTS.VERSION) return 'OpenGL ES 3.0';
    if (parameter === CONSTANTS.MAX_TEXTURE_SIZE) return 2048;
    return [CONSTANTS.VIEWPORT, CONSTANTS.SCISSOR_BOX].includes(parameter) ? [0, 0, 1, 1] : 16;
  },
  getProgramParameter(program: FakeProgram, parameter: number) {
    if (parameter === CONSTANTS.ACTIVE_UNIFORMS) return listUniforms(program).length;
    return parameter === CONSTANTS.ACTIVE_ATTRIBUTES ? listAttributes(program).length : true;
  },
};

/** Creates a context that draws nothing. A call that would fail on a phone throws a TypeError. */
export function createFakeGlContext(widthPx: number, heightPx: number): FakeGlContext {
  const liveResources = new Set<object>();
  const counters = { drawCallCount: 0, uploadedByteCount: 0 };
  const deleteResource = (resource: object) => void liveResources.delete(resource);
  const countDrawCall = () => void counters.drawCallCount++;

  function addResource(resource: object) {
    liveResources.add(resource);
    return resource;
  }

  const gl = {
    ...CONSTANTS,
    ...Object.fromEntries(METHOD_NAMES.map((name) => [name, () => undefined])),
    ...Object.fromEntries(RESOURCE_TYPES.map((type) => [`create${type}`, () => addResource({})])),
    ...Object.fromEntries(RESOURCE_TYPES.map((type) => [`delete${type}`, deleteResource])),
    ...QUERY_METHODS,
    drawingBufferWidth: widthPx,
    drawingBufferHeight: heightPx,
    createProgram: () => addResource({ shaders: [] }),
    createShader: (type: number) => addResource({ type, source: '' }),
    deleteProgram: deleteResource,
    deleteShader: deleteResource,
    shaderSource: (shader: FakeShader, source: string) => void (shader.source = source),
    attachShader: (program: FakeProgram, shader: FakeShader) => void program.shaders.push(shader),
    bufferData: (_target: number, data: ArrayBufferView) =>
      void (counters.uploadedByteCount += data.byteLength),
    drawElements: countDrawCall,
    drawElementsInstanced: countDrawCall,
  };
  return { gl: gl as unknown as WebGL2RenderingContext, liveResources, counters };
}

/** Creates three's real renderer on a fake context. */
export function createFakeRenderer({ gl }: FakeGlContext): WebGLRenderer {
  const canvas = { addEventListener: () => undefined, removeEventListener: () => undefined };
  const renderer = new WebGLRenderer({ context: gl, canvas: canvas as unknown as OffscreenCanvas });
  renderer.setSize(gl.drawingBufferWidth, gl.drawingBufferHeight, false);
  return renderer;
}
