import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LatLon } from '@/domain/geodesy/localFrame';
import {
  clampViewport,
  STREET_METERS_PER_PX,
  type PaneSize,
  type Viewport,
} from '@/domain/viewport/viewport';

/** `opening` lasts until the first position arrives or the user moves the map. */
export type ViewportMode = 'opening' | 'following' | 'manual';

export interface ViewportState {
  viewport: Viewport;
  /** The size of the north-up pane. */
  size: PaneSize;
  mode: ViewportMode;
  /** Applies a move made by the user, after which the map stays where they put it. */
  setViewport(viewport: Viewport): void;
  /** Magnifies about the centre, so that a map that follows the user goes on following. */
  applyZoom(factor: number): void;
  /** Centres on `position`, at street scale or closer. */
  showPosition(position: LatLon, mode: ViewportMode): void;
}

export type ViewportStore = StoreApi<ViewportState>;

/** The camera that a screen's panes share. It changes on every frame of a drag, outside React. */
export function createViewportStore(
  initialState: Pick<ViewportState, 'viewport' | 'size' | 'mode'>,
): ViewportStore {
  return createStore<ViewportState>((set, get) => ({
    ...initialState,
    setViewport: (viewport) => set({ viewport: clampViewport(viewport), mode: 'manual' }),
    applyZoom(factor) {
      const { viewport, mode } = get();
      set({
        viewport: clampViewport({ ...viewport, metersPerPx: viewport.metersPerPx / factor }),
        mode: mode === 'following' ? mode : 'manual',
      });
    },
    showPosition({ lat, lon }, mode) {
      const metersPerPx = Math.min(get().viewport.metersPerPx, STREET_METERS_PER_PX);
      set({ viewport: clampViewport({ center: { lat, lon }, metersPerPx }), mode });
    },
  }));
}
