import { computeMapUncertaintyM } from '@/domain/measurement/viewpoint';
import type { UserLocation } from '@/domain/viewport/mapOverlay';

import { usePositionStatus } from './usePosition';

/** Returns the location dot, with the 95% radius that AR also draws. Null without a current fix. */
export function useUserLocation(): UserLocation | null {
  const { fix, headingDeg } = usePositionStatus();
  if (!fix) return null;
  return {
    lat: fix.lat,
    lon: fix.lon,
    accuracyM: computeMapUncertaintyM(fix),
    headingDeg,
  };
}
