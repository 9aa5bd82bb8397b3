import { DRAW_PASSES } from './drawPasses';

// https://github.com/KhronosGroup/WebGL/issues/3351
it.each(Object.entries(DRAW_PASSES))(
  'declares no struct in the %s shaders, because Adreno GPUs store its members in 16 bits',
  (_name, { material }) => {
    expect(`${material.vertexShader}${material.fragmentShader}`).not.toMatch(/\bstruct\b/);
  },
);
