import { Uniform, WebGLRenderTarget, type IUniform, type Scene, type WebGLRenderer } from 'three';

import type { ViewCamera } from './cameras/ViewCamera';
import { CHANNELS, createPassMesh, type PassMesh } from './drawPasses';
import { BAND_COMPOSITE_SHADER } from './shaders/bandShaders';
import { createQuadShape } from './templateShapes';

export interface BandBuffer {
  /** Shows the buffer's content on the screen. */
  compositeMesh: PassMesh;
  drawBands(renderer: WebGLRenderer, scene: Scene, camera: ViewCamera): void;
  releaseGlResources(): void;
}

/**
 * At phone accuracy each nearby segment's band covers most of the screen. Drawing the bands at
 * one texel per density-independent pixel divides that overdraw by up to nine.
 */
export function createBandBuffer(sceneUniforms: Record<string, IUniform>): BandBuffer {
  const target = new WebGLRenderTarget(1, 1, { depthBuffer: false });
  const uniforms = { ...sceneUniforms, bandTexture: new Uniform(target.texture) };
  const compositeMesh = createPassMesh(BAND_COMPOSITE_SHADER, uniforms, createQuadShape());
  compositeMesh.renderOrder = -1;

  return {
    compositeMesh,
    drawBands(renderer, scene, camera) {
      target.setSize(Math.ceil(camera.viewSizePx.x), Math.ceil(camera.viewSizePx.y));
      camera.layers.set(CHANNELS.bands);
      renderer.setRenderTarget(target);
      renderer.render(scene, camera);
      renderer.setRenderTarget(null);
    },
    releaseGlResources() {
      target.dispose();
      compositeMesh.geometry.dispose();
      compositeMesh.material.dispose();
    },
  };
}
