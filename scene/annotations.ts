import type { LatLon } from '@/domain/geodesy/localFrame';

/** A tool's drawing on the ground: a line through `points`, or a marker on each of them. */
export interface SceneAnnotation {
  points: LatLon[];
  style: 'solid' | 'dashed' | 'marker';
}
