import { createStillRotationTracker } from './stillRotation';

const UPRIGHT = { alpha: 0, beta: 1.2, gamma: 0 };
const TOP_EDGE_LEFT = { alpha: 0, beta: 0, gamma: -1.2 };
const FLAT = { alpha: 0, beta: 0.1, gamma: 0 };

function trackRotations(platform, screenRotationDeg, ...rotations) {
  const tracker = createStillRotationTracker();
  rotations.forEach((rotation) => tracker.addSample({ platform, screenRotationDeg, rotation }));
  return tracker;
}

it.each(['ios', 'android'])('leaves the still of an upright %s phone as it is', (platform) => {
  expect(trackRotations(platform, 0, UPRIGHT).freezeRotation()(6)).toBe(0);
});

it.each(['ios', 'android'])(
  'turns the still of a sideways %s phone back to portrait',
  (platform) => {
    expect(trackRotations(platform, 0, TOP_EDGE_LEFT).freezeRotation()(1)).toBe(90);
  },
);

it('keeps the last Android rotation while the phone points at the ground', () => {
  expect(trackRotations('android', 0, TOP_EDGE_LEFT, FLAT).freezeRotation()(1)).toBe(90);
});

it('turns the portrait still that iOS gives a flat landscape tablet', () => {
  expect(trackRotations('ios', 90, FLAT).freezeRotation()(6)).toBe(270);
});

it('ignores a turn of the phone after the shutter', () => {
  const tracker = trackRotations('android', 0, UPRIGHT);
  const getRotationDeg = tracker.freezeRotation();

  tracker.addSample({ platform: 'android', screenRotationDeg: 0, rotation: TOP_EDGE_LEFT });

  expect(getRotationDeg(6)).toBe(0);
});
