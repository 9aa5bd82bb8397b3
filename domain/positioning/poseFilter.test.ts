import { buildMotionSample, type MotionValues } from '@/test/builders/positioningBuilders';

import { convertToAttitude } from './cameraAttitude';
import { createPose } from './pose';
import { createPoseFilter } from './poseFilter';

const SAMPLE_INTERVAL_MS = 16;

function filterSamples(samples: Partial<MotionValues>[], { declinationDeg = 0, delayMs = 0 } = {}) {
  const filter = createPoseFilter();
  const pose = createPose();
  samples.forEach((values, index) => {
    const sensorTimeMs = index * SAMPLE_INTERVAL_MS;
    filter.addMotionSample(buildMotionSample({ ...values, sensorTimeMs }), sensorTimeMs);
    filter.writePose(sensorTimeMs + delayMs, declinationDeg, pose);
  });
  return { ...pose, ...convertToAttitude(pose.orientation) };
}

function filterHeadings(headingsDeg: number[]): number {
  return filterSamples(headingsDeg.map((headingDeg) => ({ headingDeg }))).headingDeg;
}

it('applies the declination once, however many frames are drawn', () => {
  const { headingDeg } = filterSamples(Array(50).fill({ headingDeg: 30 }), { declinationDeg: 15 });

  expect(headingDeg).toBeCloseTo(45, 6);
});

it('is steady around the upright attitude, where the Euler angles jump', () => {
  const samples = [0.05, -0.05, 0, 0.05, -0.05].map((pitchDeg) => ({
    headingDeg: 90,
    pitchDeg,
    rollDeg: 0.05,
  }));

  expect(filterSamples(samples).headingDeg).toBeCloseTo(90, 2);
});

it('drops an isolated outlier', () => {
  expect(filterHeadings([30, 30, 140, 30])).toBeCloseTo(30, 6);
});

it('follows a jump that the next sample confirms', () => {
  expect(filterHeadings([30, 30, 140, 140])).toBeCloseTo(140, 6);
});

it('drops a sample that is not a number', () => {
  expect(filterHeadings([30, NaN, 30])).toBeCloseTo(30, 6);
});

it('has no orientation once the sensors have been frozen for 2 s', () => {
  expect(filterSamples([{}], { delayMs: 2000 }).hasOrientation).toBe(false);
});
