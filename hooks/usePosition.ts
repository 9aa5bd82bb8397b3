import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { computeDistanceM } from '@/domain/geodesy/groundOffsets';
import type { LatLon } from '@/domain/geodesy/localFrame';
import type { PositionStatus } from '@/stores/positioning/positionStatus';

import { useAppScope } from './useAppScope';

/** Runs the device location, when it is permitted, and the motion sensors while `isActive`. */
export function usePositionTracking(isActive: boolean): void {
  const { startTracking } = useAppScope().positioning;
  useEffect(() => {
    if (isActive) return startTracking();
  }, [isActive, startTracking]);
}

/** Renders the caller up to four times a second. Per-frame code uses `readPose` instead. */
export function usePositionStatus(): PositionStatus {
  return useStore(useAppScope().positioning.poseStore);
}

/** Renders the caller only when the selected value changes. */
export function usePositionValue<Value>(selectValue: (status: PositionStatus) => Value): Value {
  return useStore(useAppScope().positioning.poseStore, selectValue);
}

function createCoarseSelector(stepM: number): (status: PositionStatus) => LatLon | null {
  let coarsePosition: LatLon | null = null;
  return ({ position }) => {
    if (position && (!coarsePosition || computeDistanceM(coarsePosition, position) >= stepM)) {
      coarsePosition = position;
    }
    return coarsePosition;
  };
}

/** Returns a position that changes only after the user has moved `stepM`. It outlasts a lost fix. */
export function useCoarsePosition(stepM: number): LatLon | null {
  return usePositionValue(useMemo(() => createCoarseSelector(stepM), [stepM]));
}
