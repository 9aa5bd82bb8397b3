import { GROUND_ELEVATION_M } from '@/domain/demo/blockAssets';
import { translatePosition } from '@/domain/geodesy/groundOffsets';
import type { LatLon } from '@/domain/geodesy/localFrame';
import { computeDeclinationDeg } from '@/domain/positioning/declination';
import { DEFAULT_ANTENNA_HEIGHT_M } from '@/domain/positioning/gnssDevice';
import type { PositionFix } from '@/domain/positioning/positionFix';
import type { LocationService } from '@/services/location/locationService';
import type { MotionService } from '@/services/motion/motionService';
import type { Services } from '@/services/services';
import { DEMO_FALLBACK_POSITION } from '@/stores/maps/demoAnchorStore';
import { buildFix, buildMotionSample } from '@/test/builders/positioningBuilders';
import { WALKING_ACCELERATION_MPS2 } from '@/test/fakes/fakeMotion';
import { createFakeReceiverTransport, type FakeReceiverTransport } from '@/test/fakes/fakeReceiver';
import { createPeriodicSource } from '@/test/fakes/periodicSource';

import type { SimulatorState, SimulatorStore } from '../simulator/simulatorStore';

const FIX_INTERVAL_MS = 100;
const COMPASS_INTERVAL_MS = 250;
const MOTION_INTERVAL_MS = 16;
/** How long the accelerometer shows one change of the simulated position. */
const STEP_DURATION_MS = 500;
const ACCURACY_BY_QUALITY_M = { none: 50, autonomous: 2, dgps: 0.8, rtkFloat: 0.3, rtkFixed: 0.02 };

function readDeviceFix(state: SimulatorState): PositionFix | null {
  if (!state.hasDeviceFix) return null;
  return buildFix({
    ...translatePosition(state, state.deviceErrorEastM, 0),
    hAccM: state.deviceAccuracyM,
    time: new Date().toISOString(),
  });
}

function createLocationStandIn({ getState }: SimulatorStore, onFix: () => void): LocationService {
  const fixes = createPeriodicSource(() => {
    const fix = readDeviceFix(getState());
    if (fix) onFix();
    return fix;
  }, FIX_INTERVAL_MS);
  const accuracies = createPeriodicSource(() => getState().headingAccDeg, COMPASS_INTERVAL_MS);
  return { watchPosition: fixes.subscribe, watchHeadingAccuracy: accuracies.subscribe };
}

function createMotionStandIn(
  simulator: SimulatorStore,
  getDeclinationPosition: () => LatLon,
): MotionService {
  let movedAtMs = -Infinity;
  simulator.subscribe((state, previous) => {
    const keys = ['lat', 'lon', 'deviceErrorEastM'] as const;
    if (keys.some((key) => state[key] !== previous[key])) movedAtMs = performance.now();
  });

  const samples = createPeriodicSource(() => {
    const state = simulator.getState();
    const sensorTimeMs = performance.now();
    return buildMotionSample({
      platform: state.sensorPlatform,
      headingDeg: state.headingDeg + state.headingErrorDeg,
      pitchDeg: state.pitchDeg,
      screenRotationDeg: state.screenRotationDeg,
      declinationDeg: computeDeclinationDeg(getDeclinationPosition(), Date.now()),
      accelerationMps2: sensorTimeMs - movedAtMs < STEP_DURATION_MS ? WALKING_ACCELERATION_MPS2 : 0,
      sensorTimeMs,
    });
  }, MOTION_INTERVAL_MS);

  return {
    isAvailable: async () => simulator.getState().hasMotionSensors,
    watchMotion: (onSample) =>
      samples.subscribe((sample) => simulator.getState().hasMotionSensors && onSample(sample)),
  };
}

function createReceiverStandIn(simulator: SimulatorStore): FakeReceiverTransport {
  const transport = createFakeReceiverTransport();

  function applyState(state: SimulatorState): void {
    const hAccM = ACCURACY_BY_QUALITY_M[state.receiverFixQuality];
    transport.setBluetoothState(state.isBluetoothOn ? 'on' : 'off');
    transport.setPowered(state.isReceiverOn);
    transport.setSilent(state.isReceiverSilent);
    transport.setEpoch({
      lat: state.lat,
      lon: state.lon,
      altM: GROUND_ELEVATION_M + DEFAULT_ANTENNA_HEIGHT_M,
      fixQuality: state.receiverFixQuality,
      hAccM,
      vAccM: hAccM * 1.5,
      ...(state.receiverFixQuality === 'none'
        ? { satellites: 2, hdop: 25 }
        : { satellites: 24, hdop: 0.6 }),
    });
  }

  applyState(simulator.getState());
  simulator.subscribe(applyState);
  return transport;
}

/** Sensors and a receiver that report the simulated pose, with the simulated errors. */
export function createPositioningStandIns(
  simulator: SimulatorStore,
): Pick<Services, 'location' | 'motion' | 'receiverTransport'> {
  const receiverTransport = createReceiverStandIn(simulator);
  let hasReportedFix = false;

  /**
   * A demo that has had no fix applies the declination of `DEMO_FALLBACK_POSITION`. The simulated
   * compass uses the same one, or the overlay would be rotated against the drawn street.
   */
  function getDeclinationPosition(): LatLon {
    const state = simulator.getState();
    const canLocate = state.hasDeviceFix && state.permissions.location === 'granted';
    hasReportedFix ||= receiverTransport.getConnectionCount() > 0;
    return hasReportedFix || canLocate ? state : DEMO_FALLBACK_POSITION;
  }

  return {
    location: createLocationStandIn(simulator, () => (hasReportedFix = true)),
    motion: createMotionStandIn(simulator, getDeclinationPosition),
    receiverTransport,
  };
}
