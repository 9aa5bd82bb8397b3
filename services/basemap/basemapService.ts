import type { ComponentType, Ref } from 'react';

import type { MapSymbol } from '@/contract/renderer';
import type { LatLon } from '@/domain/geodesy/localFrame';
import type { Settings } from '@/domain/settings/settings';
import type { MapOverlay, UserLocation } from '@/domain/viewport/mapOverlay';
import type { Viewport } from '@/domain/viewport/viewport';

export interface BasemapHandle {
  setViewport(viewport: Viewport): void;
}

export interface BasemapProps {
  ref?: Ref<BasemapHandle>;
  initialViewport: Viewport;
  mapType: Settings['basemapType'];
  /** A pitched map can also be tilted and turned. A flat one stays north-up. */
  isPitched: boolean;
  /** Keeps the provider's logo this far above the bottom edge. */
  logoInsetPx: number;
  /** The overlays of each layer, lowest first. A new array replaces every native object. */
  overlaysByLayer: readonly (readonly MapOverlay[])[];
  /** One value from 0 to 1 for each entry of `overlaysByLayer`. */
  layerOpacities: readonly number[];
  /** Drawn above the layers: the selection, tool annotations and coverage outlines. */
  highlights: readonly MapOverlay[];
  userLocation: UserLocation | null;
  /** The chosen search result. */
  place: LatLon | null;
  /** Each icon is centred on its position. The user's points up for a heading of 0. */
  SymbolIcon: ComponentType<{ symbol: MapSymbol }>;
  UserIcon: ComponentType<{ hasHeading: boolean }>;
  PlaceIcon: ComponentType;
  /** Called when the tiles in view have loaded. There is no event for a failure. */
  onLoad(): void;
  /** Called when the map comes to rest, whatever moved it. */
  onViewportSettle(viewport: Viewport): void;
  onTap(position: LatLon): void;
}

export interface BasemapService {
  /** Fills its parent and requests tiles while mounted. Null when the build has no Maps key. */
  Basemap: ComponentType<BasemapProps> | null;
}
