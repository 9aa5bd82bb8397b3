import type { ComponentType } from 'react';
import type { WebGLRenderer } from 'three';

import type { ViewSize } from '@/domain/viewport/screenGeometry';

import type { Unsubscribe } from '../subscription';

/** One GL context of a fixed size. It holds premultiplied colours and starts transparent. */
export interface GlSurface {
  renderer: WebGLRenderer;
  viewSize: ViewSize;
  /** Calls `onFrame` at the display's refresh rate. */
  watchFrames(onFrame: () => void): Unsubscribe;
  presentFrame(): void;
  /** Returns the URI of a temporary PNG, with alpha, of what `drawFrame` renders. */
  takeSnapshot(drawFrame: () => void): Promise<string>;
}

export interface GlViewProps {
  /**
   * Called for the first surface, and again after a resize or a lost context. The returned
   * function runs before that surface is destroyed. The identity of the callback must be stable.
   */
  onSurfaceCreate(surface: GlSurface): () => void;
}

export interface GlService {
  /** Fills its parent. */
  View: ComponentType<GlViewProps>;
}
