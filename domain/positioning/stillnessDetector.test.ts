import { createStillnessDetector } from './stillnessDetector';

const SAMPLE_INTERVAL_MS = 20;
const STANDING = Array(100).fill(0.2);
const WALKING = Array(25).fill(1.5);

function isStillAfter(accelerationsMps2: number[], delayMs = 0): boolean {
  const detector = createStillnessDetector();
  accelerationsMps2.forEach((value, index) =>
    detector.addSample(value, index * SAMPLE_INTERVAL_MS),
  );
  return detector.isStill(accelerationsMps2.length * SAMPLE_INTERVAL_MS + delayMs);
}

it('is still 2 s after a walk', () => {
  expect(isStillAfter([...WALKING, ...STANDING])).toBe(true);
});

it('is not still after half a second of walking', () => {
  expect(isStillAfter([...STANDING, ...WALKING])).toBe(false);
});

it('stays still through a tap on the screen', () => {
  expect(isStillAfter([...STANDING, 3, 2, 0.2])).toBe(true);
});

it('is not still once the sensor has stopped', () => {
  expect(isStillAfter(STANDING, 2000)).toBe(false);
});
