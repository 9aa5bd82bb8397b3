import {
  Camera,
  FramebufferTexture,
  GLSL3,
  Mesh,
  NoBlending,
  PlaneGeometry,
  RawShaderMaterial,
  Uniform,
  type WebGLRenderer,
} from 'three';

export interface FrameCopy {
  framebuffer: WebGLFramebuffer;
  release(): void;
}

const STRAIGHT_ALPHA_SHADER = {
  vertexShader: /* glsl */ `
    in vec3 position;

    void main() {
      gl_Position = vec4(position, 1.0);
    }
  `,
  fragmentShader: /* glsl */ `
    precision highp float;
    uniform highp sampler2D frameTexture;
    out vec4 fragmentColor;

    void main() {
      vec4 color = texelFetch(frameTexture, ivec2(gl_FragCoord.xy), 0);
      fragmentColor = color.a > 0.0 ? vec4(color.rgb / color.a, color.a) : vec4(0.0);
    }
  `,
};

/** Divides each colour of the drawing buffer by its alpha. The buffer must not be multisampled. */
export function convertToStraightAlpha(renderer: WebGLRenderer): void {
  const { drawingBufferWidth, drawingBufferHeight } = renderer.getContext();
  const texture = new FramebufferTexture(drawingBufferWidth, drawingBufferHeight);
  const geometry = new PlaneGeometry(2, 2);
  const material = new RawShaderMaterial({
    ...STRAIGHT_ALPHA_SHADER,
    glslVersion: GLSL3,
    blending: NoBlending,
    uniforms: { frameTexture: new Uniform(texture) },
  });
  renderer.copyFramebufferToTexture(texture);
  renderer.render(new Mesh(geometry, material), new Camera());
  for (const resource of [texture, geometry, material]) resource.dispose();
}

/** Copies the drawing buffer to a framebuffer that later frames do not change. */
export function copyFrame(gl: WebGL2RenderingContext): FrameCopy {
  const { drawingBufferWidth: width, drawingBufferHeight: height } = gl;
  const framebuffer = gl.createFramebuffer();
  const colorBuffer = gl.createRenderbuffer();
  gl.bindRenderbuffer(gl.RENDERBUFFER, colorBuffer);
  gl.renderbufferStorage(gl.RENDERBUFFER, gl.RGBA8, width, height);
  gl.bindFramebuffer(gl.DRAW_FRAMEBUFFER, framebuffer);
  gl.framebufferRenderbuffer(
    gl.DRAW_FRAMEBUFFER,
    gl.COLOR_ATTACHMENT0,
    gl.RENDERBUFFER,
    colorBuffer,
  );
  gl.blitFramebuffer(0, 0, width, height, 0, 0, width, height, gl.COLOR_BUFFER_BIT, gl.NEAREST);
  gl.bindFramebuffer(gl.DRAW_FRAMEBUFFER, null);
  return {
    framebuffer,
    release() {
      gl.deleteFramebuffer(framebuffer);
      gl.deleteRenderbuffer(colorBuffer);
    },
  };
}
