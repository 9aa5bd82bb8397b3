import type { LatLon } from '@/domain/geodesy/localFrame';
import type { PositionFix } from '@/domain/positioning/positionFix';
import type { LocationService } from '@/services/location/locationService';

import { TEST_ORIGIN } from '../builders/layerBuilders';
import { buildFix } from '../builders/positioningBuilders';
import { createPeriodicSource } from './periodicSource';

type FakePosition = LatLon & { hAccM?: number };

export interface FakeLocation extends LocationService {
  /** Revises the latest fix, so the pose is there at once. Null makes location unavailable. */
  setPosition(position: FakePosition | null): void;
  setHeadingAccuracy(headingAccDeg: number | null): void;
  getSubscriberCount(): number;
}

const REPORT_INTERVAL_MS = 250;

/** Keeps reporting `TEST_ORIGIN` with an accuracy of 3 m and a compass accuracy of 10°. */
export function createFakeLocation(): FakeLocation {
  let position: FakePosition | null = TEST_ORIGIN;
  let headingAccDeg: number | null = 10;
  let time = new Date().toISOString();

  const readLatestFix = (): PositionFix | null => position && buildFix({ ...position, time });
  const accuracies = createPeriodicSource(() => headingAccDeg, REPORT_INTERVAL_MS);
  const fixes = createPeriodicSource(() => {
    time = new Date().toISOString();
    return readLatestFix();
  }, REPORT_INTERVAL_MS);

  return {
    watchPosition: fixes.subscribe,
    watchHeadingAccuracy: accuracies.subscribe,
    setPosition(newPosition) {
      position = newPosition;
      fixes.emitValue(readLatestFix());
    },
    setHeadingAccuracy(newAccuracyDeg) {
      headingAccDeg = newAccuracyDeg;
      accuracies.emitValue(headingAccDeg);
    },
    getSubscriberCount: () => fixes.getSubscriberCount() + accuracies.getSubscriberCount(),
  };
}
