import { useEffect, useImperativeHandle, useRef } from 'react';

import type { Viewport } from '@/domain/viewport/viewport';
import type { BasemapProps, BasemapService } from '@/services/basemap/basemapService';

export interface MountedBasemap {
  props: BasemapProps;
  viewport: Viewport;
  /** How many times the app has moved this map. */
  moveCount: number;
}

export interface FakeBasemap extends BasemapService {
  /** Whether maps that mount from now on load their tiles. */
  areTilesAvailable: boolean;
  /** How many maps have ever mounted. Each one stands for requests to Google. */
  mountCount: number;
  mountedMaps: Set<MountedBasemap>;
}

/** Moves `map` as the user's finger would. */
export function dragBasemap(map: MountedBasemap, changes: Partial<Viewport>): void {
  map.viewport = { ...map.viewport, ...changes };
  map.props.onViewportSettle(map.viewport);
}

export function createFakeBasemap(): FakeBasemap {
  const fake: FakeBasemap = {
    Basemap,
    areTilesAvailable: true,
    mountCount: 0,
    mountedMaps: new Set(),
  };

  function registerMap(map: MountedBasemap): () => void {
    fake.mountCount++;
    fake.mountedMaps.add(map);
    if (fake.areTilesAvailable) map.props.onLoad();
    return () => void fake.mountedMaps.delete(map);
  }

  function Basemap({ ref, ...props }: BasemapProps): null {
    const mapRef = useRef<MountedBasemap>({ props, viewport: props.initialViewport, moveCount: 0 });
    useEffect(() => {
      mapRef.current.props = props;
    });
    useEffect(() => registerMap(mapRef.current), []);
    useImperativeHandle(ref, () => ({
      setViewport(viewport) {
        mapRef.current.moveCount++;
        // A real map also reports the moves that the app makes.
        dragBasemap(mapRef.current, viewport);
      },
    }));
    return null;
  }

  return fake;
}
