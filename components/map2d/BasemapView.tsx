import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';

import { areViewportsEqual, type Viewport } from '@/domain/viewport/viewport';
import type { AvailableBasemap } from '@/hooks/useBasemap';
import { useSettings } from '@/hooks/useSettings';
import { useUserLocation } from '@/hooks/useUserLocation';
import type { BasemapHandle } from '@/services/basemap/basemapService';

import { createHighlights } from './highlights';
import { PlaceIcon, SymbolIcon, UserIcon } from './mapIcons';
import type { PaneProps } from './paneProps';
import { usePickAtPosition } from './usePickAtPosition';

/** The SDK reports no tile failure, so a map that has not loaded by then counts as failed. */
const TILE_TIMEOUT_MS = 10_000;

interface BasemapViewProps extends PaneProps {
  basemap: AvailableBasemap;
  isPitched: boolean;
  logoInsetPx: number;
}

/** The layers on Google's basemap, kept in step with the shared viewport. */
export function BasemapView({
  basemap,
  isPitched,
  logoInsetPx,
  ...pane
}: BasemapViewProps): ReactElement {
  const { Basemap, overlaysByLayer, reportFailure } = basemap;
  const { selection, annotations } = pane;
  const { store, layers, loadArea } = pane.content;
  const { basemapType } = useSettings();
  const userLocation = useUserLocation();
  const pickAtPosition = usePickAtPosition(pane);
  const [initialViewport] = useState(store.getState().viewport);
  const [hasLoaded, setHasLoaded] = useState(false);
  const basemapRef = useRef<BasemapHandle>(null);
  /** What the native map shows. Moves are passed on only when they differ, so none echoes back. */
  const shownViewportRef = useRef(initialViewport);
  const highlights = useMemo(
    () => createHighlights(selection, annotations, loadArea),
    [selection, annotations, loadArea],
  );

  useEffect(() => {
    function syncBasemap(): void {
      const { viewport } = store.getState();
      if (areViewportsEqual(shownViewportRef.current, viewport)) return;
      shownViewportRef.current = viewport;
      basemapRef.current?.setViewport(viewport);
    }
    syncBasemap();
    return store.subscribe(syncBasemap);
  }, [store]);

  useEffect(() => {
    if (hasLoaded) return;
    const timer = setTimeout(reportFailure, TILE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [hasLoaded, reportFailure]);

  function syncStore(viewport: Viewport): void {
    if (areViewportsEqual(shownViewportRef.current, viewport)) return;
    shownViewportRef.current = viewport;
    store.getState().setViewport(viewport);
  }

  return (
    <Basemap
      ref={basemapRef}
      initialViewport={initialViewport}
      mapType={basemapType}
      isPitched={isPitched}
      logoInsetPx={logoInsetPx}
      overlaysByLayer={overlaysByLayer}
      layerOpacities={layers.map(({ layer }) => layer.opacity)}
      highlights={highlights}
      userLocation={userLocation}
      place={pane.place ?? null}
      PlaceIcon={PlaceIcon}
      SymbolIcon={SymbolIcon}
      UserIcon={UserIcon}
      onLoad={() => setHasLoaded(true)}
      onViewportSettle={syncStore}
      onTap={pickAtPosition}
    />
  );
}
