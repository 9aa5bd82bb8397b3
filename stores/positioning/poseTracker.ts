import type { LatLon } from '@/domain/geodesy/localFrame';
import { computeDeclinationDeg } from '@/domain/positioning/declination';
import { createDeviceFeed } from '@/domain/positioning/deviceFeed';
import { createPose, type Pose } from '@/domain/positioning/pose';
import { createPoseFilter } from '@/domain/positioning/poseFilter';
import type { PositionFix, TimedFix } from '@/domain/positioning/positionFix';
import type { Unsubscribe } from '@/services/subscription';

import type { AppResources } from '../resources';
import type { ReceiverSource } from './receiverSource';

/** Selects the position source, and feeds it and the motion sensors to the pose filter. */
export interface PoseTracker {
  watchLocation(onChange: () => void): Unsubscribe;
  watchMotion(): Unsubscribe;
  /** Passes the current fix to the filter if it is new, and returns it. */
  selectFix(): PositionFix | null;
  readPose(): Readonly<Pose>;
  getFallbackPosition(): LatLon | null;
  setFallbackPosition(position: LatLon | null): void;
}

/** About 5 km, over which the declination changes by a few hundredths of a degree. */
const DECLINATION_REFRESH_DEG = 0.05;

export function createPoseTracker(
  { services, settingsStore }: AppResources,
  receiverSource: ReceiverSource,
): PoseTracker {
  const { clock, location, motion } = services;
  const filter = createPoseFilter();
  const pose = createPose();
  let deviceFeed = createDeviceFeed();
  let selectedFix: TimedFix | null = null;
  let fallbackPosition: LatLon | null = null;
  let declination = { lat: Infinity, lon: Infinity, angleDeg: 0 };

  function updateDeclination({ lat, lon }: LatLon): void {
    if (Math.hypot(lat - declination.lat, lon - declination.lon) < DECLINATION_REFRESH_DEG) return;
    declination = { lat, lon, angleDeg: computeDeclinationDeg({ lat, lon }, clock.getTimeMs()) };
  }

  function selectFix(): PositionFix | null {
    const nowMs = clock.getMonotonicMs();
    const { preferredPositionSource } = settingsStore.getState().settings;
    const receiverFix =
      preferredPositionSource === 'receiver' ? receiverSource.getCurrentFix(nowMs) : null;
    const deviceFix = deviceFeed.pollFix(nowMs, filter.isResting(nowMs));
    const timedFix = receiverFix ?? deviceFix;
    if (!timedFix) filter.clearPosition();
    else if (timedFix !== selectedFix) filter.addFix(timedFix, nowMs);
    selectedFix = timedFix;
    return timedFix?.fix ?? null;
  }

  function readPose(): Pose {
    const position = selectFix() ?? fallbackPosition;
    if (position) updateDeclination(position);
    filter.writePose(clock.getMonotonicMs(), declination.angleDeg, pose);
    if (!pose.hasPosition && fallbackPosition) {
      pose.lat = fallbackPosition.lat;
      pose.lon = fallbackPosition.lon;
      pose.hasPosition = true;
    }
    return pose;
  }

  return {
    selectFix,
    readPose,
    watchLocation(onChange) {
      const unsubscribe = location.watchPosition((fix) => {
        deviceFeed.addFix(fix, clock.getMonotonicMs(), clock.getTimeMs());
        onChange();
      });
      return () => {
        unsubscribe();
        // The monotonic clock stops while the phone sleeps, so a kept fix would not age.
        deviceFeed = createDeviceFeed();
      };
    },
    watchMotion: () =>
      motion.watchMotion((sample) => filter.addMotionSample(sample, clock.getMonotonicMs())),
    getFallbackPosition: () => fallbackPosition,
    setFallbackPosition: (position) => void (fallbackPosition = position),
  };
}
