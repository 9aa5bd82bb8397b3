import { useEffect, useRef } from 'react';

import type { Guidance } from '@/domain/measurement/guidance';

import { useServices } from './useAppScope';

/** Position noise at the edge of the arrival radius must not repeat the haptic. */
const DEPARTURE_RADIUS_FACTOR = 1.5;

export function useArrivalHaptic(guidance: Guidance | null): void {
  const { system } = useServices();
  const hasPlayedRef = useRef(false);
  const hasArrived = guidance?.hasArrived ?? false;
  const hasDeparted =
    guidance !== null &&
    guidance.target.distanceM > guidance.arrivalRadiusM * DEPARTURE_RADIUS_FACTOR;

  useEffect(() => {
    if (hasArrived) {
      if (!hasPlayedRef.current) system.playHaptic('success');
      hasPlayedRef.current = true;
    } else if (hasDeparted) {
      hasPlayedRef.current = false;
    }
  }, [system, hasArrived, hasDeparted]);
}
