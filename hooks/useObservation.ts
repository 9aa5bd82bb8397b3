import { useMemo } from 'react';

import type { MeasurementContext } from '@/domain/measurement/measurementRecord';
import { createViewpoint, nudgeViewpoint, type Viewpoint } from '@/domain/measurement/viewpoint';
import { ZERO_NUDGE, type Nudge } from '@/domain/positioning/nudge';
import type { GroundPoint } from '@/domain/positioning/positionFix';

import { useServices } from './useAppScope';
import { usePositionStatus } from './usePosition';

/** What a tool measures from at one moment, and what a report records about that moment. */
export interface Observation {
  viewpoint: Viewpoint;
  groundPoint: GroundPoint | null;
  context: MeasurementContext;
}

/** Returns null while there is no position. */
export function useObservation(
  nudge: Nudge = ZERO_NUDGE,
  isNudgeApplied = false,
): Observation | null {
  const { clock } = useServices();
  const { position, fix, headingDeg, headingAccDeg, groundPoint } = usePositionStatus();

  return useMemo(() => {
    if (!position) return null;
    const viewpoint = createViewpoint({ position, fix, headingDeg, headingAccDeg });
    const measuredAt = new Date(clock.getTimeMs()).toISOString();
    return {
      viewpoint: isNudgeApplied ? nudgeViewpoint(viewpoint, nudge) : viewpoint,
      groundPoint,
      context: { measuredAt, position: viewpoint.position, fix, nudge, isNudgeApplied },
    };
  }, [clock, position, fix, headingDeg, headingAccDeg, groundPoint, nudge, isNudgeApplied]);
}
