import { useEffect } from 'react';

import { MapScene } from '@/scene/MapScene';
import type { GlService, GlViewProps } from '@/services/gl/glService';

import { describeDrawnFrame, type DrawnFrame, type DrawnLayer } from './describeDrawnFrame';
import { createEmitter } from './emitter';
import { createFakeGlContext, createFakeRenderer } from './fakeGlContext';

export const FAKE_VIEW_SIZE = { widthPx: 390, heightPx: 844 };
export const FAKE_SNAPSHOT_URI = 'file:///cache/overlay.png';
const FRAME_INTERVAL_MS = 33;

export interface FakeGl extends GlService {
  /** The number of views that are mounted. */
  viewCount: number;
  presentedFrameCount: number;
  /** Throws while no view shows a scene, so it suits `waitFor`. */
  getFrame(): DrawnFrame;
  /** Throws unless the last frame drew the layer. */
  getLayer(layerName: string): DrawnLayer;
  /** Counts what the scenes have created and not deleted, over every context so far. */
  getLiveResourceCount(): number;
  /** Replaces the context of each view, as Android does when it recreates a surface. */
  loseContext(): void;
}

/** Runs the real scene and three's real renderer on a context that draws nothing. */
export function createFakeGl(): FakeGl {
  const resourceSets: Set<object>[] = [];
  const contextLosses = createEmitter<void>();
  let lastFrame: DrawnFrame | null = null;

  function openSurface(onSurfaceCreate: GlViewProps['onSurfaceCreate']) {
    const context = createFakeGlContext(FAKE_VIEW_SIZE.widthPx, FAKE_VIEW_SIZE.heightPx);
    const renderer = createFakeRenderer(context);
    const renderScene = renderer.render.bind(renderer);
    let renderedScene: unknown = null;
    // The renderer's placeholder textures cannot be deleted. They end with their context.
    context.liveResources.clear();
    resourceSets.push(context.liveResources);
    renderer.render = (scene, camera) => {
      renderedScene = scene;
      renderScene(scene, camera);
    };
    const releaseSurface = onSurfaceCreate({
      renderer,
      viewSize: FAKE_VIEW_SIZE,
      watchFrames(onFrame) {
        const timer = setInterval(onFrame, FRAME_INTERVAL_MS);
        return () => clearInterval(timer);
      },
      presentFrame() {
        gl.presentedFrameCount++;
        lastFrame = renderedScene instanceof MapScene ? describeDrawnFrame(renderedScene) : null;
      },
      async takeSnapshot(drawFrame) {
        drawFrame();
        return FAKE_SNAPSHOT_URI;
      },
    });
    return () => {
      releaseSurface();
      renderer.dispose();
      lastFrame = null;
    };
  }

  function FakeGlView({ onSurfaceCreate }: GlViewProps): null {
    useEffect(() => {
      let closeSurface = openSurface(onSurfaceCreate);
      const unsubscribe = contextLosses.subscribe(() => {
        closeSurface();
        closeSurface = openSurface(onSurfaceCreate);
      });
      gl.viewCount++;
      return () => {
        gl.viewCount--;
        unsubscribe();
        closeSurface();
      };
    }, [onSurfaceCreate]);
    return null;
  }

  const gl: FakeGl = {
    View: FakeGlView,
    viewCount: 0,
    presentedFrameCount: 0,
    getFrame() {
      if (!lastFrame) throw new Error('No scene is drawn');
      return lastFrame;
    },
    getLayer(layerName) {
      const layer = gl.getFrame().layers.find(({ name }) => name === layerName);
      if (!layer) throw new Error(`The layer "${layerName}" is not drawn`);
      return layer;
    },
    getLiveResourceCount: () => resourceSets.reduce((sum, { size }) => sum + size, 0),
    loseContext: contextLosses.emit,
  };
  return gl;
}
