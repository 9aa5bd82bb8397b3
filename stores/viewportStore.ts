import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LatLon } from '@/domain/geodesy/localFrame';
import { computeFrameSize } from '@/domain/viewport/framing';
import type { ViewSize } from '@/domain/viewport/screenGeometry';
import { clampViewport, type Viewport } from '@/domain/viewport/viewport';

/**
 * Who moves the map: the screen while `opening`, the first position while `locating`, every
 * position while `following`, Guide me while `guiding`, and otherwise only the user.
 */
type ViewportMode = 'opening' | 'locating' | 'following' | 'guiding' | 'manual';

export interface ViewportState {
  viewport: Viewport;
  /** The size of the north-up pane. */
  size: ViewSize;
  /** False while `size` is only an estimate. */
  isMeasured: boolean;
  mode: ViewportMode;
  setSize(size: ViewSize): void;
  /** Applies a move made by the user, after which the map stays where they put it. */
  setViewport(viewport: Viewport): void;
  /** Magnifies about the centre, so that a map that follows the user goes on following. */
  applyZoom(factor: number): void;
  /** Centres on `position`, and zooms in if the view is wider than `focusRadiusM`. */
  showPosition(position: LatLon, mode: ViewportMode): void;
}

export type ViewportStore = StoreApi<ViewportState>;

/** The camera that a screen's panes share. It changes on every frame of a drag, outside React. */
export function createViewportStore(
  openingViewport: Viewport,
  focusRadiusM: number,
  estimatedSize: ViewSize,
): ViewportStore {
  return createStore<ViewportState>((set, get) => ({
    viewport: openingViewport,
    size: estimatedSize,
    isMeasured: false,
    mode: 'opening',
    setSize: (size) => set({ size, isMeasured: true }),
    setViewport: (viewport) => set({ viewport: clampViewport(viewport), mode: 'manual' }),
    applyZoom(factor) {
      const { viewport, mode } = get();
      set({
        viewport: clampViewport({ ...viewport, metersPerPx: viewport.metersPerPx / factor }),
        mode: mode === 'following' ? mode : 'manual',
      });
    },
    showPosition({ lat, lon }, mode) {
      const { viewport, size } = get();
      const metersPerPx = Math.min(
        viewport.metersPerPx,
        (2 * focusRadiusM) / computeFrameSize(size).widthPx,
      );
      set({ viewport: clampViewport({ center: { lat, lon }, metersPerPx }), mode });
    },
  }));
}
