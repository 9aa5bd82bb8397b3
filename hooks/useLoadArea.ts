import { useEffect, useState } from 'react';

import {
  computeViewedSize,
  createLoadArea,
  updateLoadArea,
  type LoadArea,
} from '@/domain/viewport/loadArea';
import type { ViewportStore } from '@/stores/viewportStore';

const DEBOUNCE_DELAY_MS = 250;

/** Returns the area to load. It changes only once the map has come to rest outside the last one. */
export function useLoadArea(store: ViewportStore, hasPerspective: boolean): LoadArea {
  const [area, setArea] = useState(() =>
    createLoadArea(store.getState().viewport, store.getState().size),
  );

  useEffect(() => {
    function updateArea(): void {
      const { viewport, size } = store.getState();
      const nextArea = updateLoadArea(area, viewport, computeViewedSize(size, hasPerspective));
      if (nextArea !== area) setArea(nextArea);
    }

    let timer = setTimeout(updateArea, DEBOUNCE_DELAY_MS);
    const unsubscribe = store.subscribe(({ mode }) => {
      clearTimeout(timer);
      // Only the user's own moves are debounced: a map that follows a vehicle never comes to rest.
      if (mode === 'manual') timer = setTimeout(updateArea, DEBOUNCE_DELAY_MS);
      else updateArea();
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [store, area, hasPerspective]);

  return area;
}
