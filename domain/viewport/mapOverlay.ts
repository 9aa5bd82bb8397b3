import type { Position } from '@/contract/geometry';
import type { MapSymbol } from '@/contract/renderer';
import type { LatLon } from '@/domain/geodesy/localFrame';

/** One native object on the basemap. A polygon is a `fill` and a `line` for each ring. */
export type MapOverlay =
  | { kind: 'marker'; symbol: MapSymbol; position: Position }
  | { kind: 'line'; symbol: MapSymbol; path: Position[] }
  /** The first ring is the boundary and the others are holes. */
  | { kind: 'fill'; symbol: MapSymbol; rings: Position[][] };

export interface UserLocation extends LatLon {
  accuracyM: number;
  headingDeg: number | null;
}
