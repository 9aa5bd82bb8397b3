import { useEffect, useEffectEvent } from 'react';

import type { LatLon } from '@/domain/geodesy/localFrame';
import type { SceneAnnotation } from '@/scene/annotations';

/** Draws `annotations` in the scene while the caller is mounted. Equal content is not sent again. */
export function useAnnotations(
  annotations: SceneAnnotation[],
  onAnnotate: (annotations: SceneAnnotation[]) => void,
): void {
  const contentKey = JSON.stringify(annotations);
  const publishAnnotations = useEffectEvent(() => onAnnotate(annotations));
  useEffect(() => publishAnnotations(), [contentKey]);
  useEffect(() => () => onAnnotate([]), [onAnnotate]);
}

/** A dashed line from `start` to a marker at `end`, or nothing while either is unknown. */
export function createLeaderAnnotations(start?: LatLon, end?: LatLon): SceneAnnotation[] {
  if (!start || !end) return [];
  return [
    { style: 'dashed', points: [start, end] },
    { style: 'marker', points: [end] },
  ];
}
