import type { LatLon } from '@/domain/geodesy/localFrame';
import { computeCameraAttitude } from '@/domain/positioning/cameraAttitude';
import { computeDeclinationDeg } from '@/domain/positioning/declination';
import type { MotionService } from '@/services/motion/motionService';
import { DEMO_FALLBACK_POSITION } from '@/stores/maps/demoAnchorStore';

import { createSimulatorStore, type SimulatorState } from '../simulator/simulatorStore';
import { createPositioningStandIns } from './positioningStandIns';

/** The declination here is about 14° further east than at `DEMO_FALLBACK_POSITION`. */
const START_POSITION = { lat: 49.888, lon: -119.496 };
const HEADING_DEG = 90;

function createStandIns(changes: Partial<SimulatorState> = {}) {
  const simulator = createSimulatorStore({
    ...START_POSITION,
    headingDeg: HEADING_DEG,
    backendUrl: '',
  });
  simulator.setState(changes);
  return { simulator, ...createPositioningStandIns(simulator) };
}

/** Returns the heading that an app at `assumedPosition` derives from the sensors. */
function readHeadingDeg(motion: MotionService, assumedPosition: LatLon): number {
  const onSample = jest.fn();
  const unsubscribe = motion.watchMotion(onSample);
  unsubscribe();
  const declinationDeg = computeDeclinationDeg(assumedPosition, Date.now());
  return computeCameraAttitude({ ...onSample.mock.lastCall[0], declinationDeg }).headingDeg;
}

it('gives the simulated heading at the simulated position', () => {
  const { motion } = createStandIns();

  expect(readHeadingDeg(motion, START_POSITION)).toBeCloseTo(HEADING_DEG);
});

it("gives the simulated heading at the demo's position without the location permission", () => {
  const { motion } = createStandIns({
    permissions: { camera: 'granted', location: 'denied', bluetooth: 'granted' },
  });

  expect(readHeadingDeg(motion, DEMO_FALLBACK_POSITION)).toBeCloseTo(HEADING_DEG);
});

it('keeps the declination of the simulated position after the fix is lost', () => {
  const { simulator, location, motion } = createStandIns();
  const unsubscribe = location.watchPosition(jest.fn());
  unsubscribe();

  simulator.setState({ hasDeviceFix: false });

  expect(readHeadingDeg(motion, START_POSITION)).toBeCloseTo(HEADING_DEG);
});
