import { buildFix } from '@/test/builders/positioningBuilders';

import { createDeviceFeed } from './deviceFeed';

const START_MS = Date.parse('2027-01-08T10:00:00Z');
const MOVING = false;
const RESTING = true;

function createFeedWith(...reports: { measuredAtMs: number; receivedAtMs: number }[]) {
  const feed = createDeviceFeed();
  for (const { measuredAtMs, receivedAtMs } of reports) {
    const time = new Date(START_MS + measuredAtMs).toISOString();
    feed.addFix(buildFix({ time }), receivedAtMs, START_MS + receivedAtMs);
  }
  return feed;
}

const FRESH_REPORT = { measuredAtMs: 0, receivedAtMs: 0 };

it('ignores a cached fix from ten minutes ago', () => {
  expect(
    createFeedWith({ measuredAtMs: -600_000, receivedAtMs: 0 }).pollFix(0, RESTING),
  ).toBeNull();
});

it('does not take two cached fixes for a live stream', () => {
  const feed = createFeedWith(
    { measuredAtMs: -600_000, receivedAtMs: 0 },
    { measuredAtMs: -599_000, receivedAtMs: 5 },
  );

  expect(feed.pollFix(5, RESTING)).toBeNull();
});

it('counts the age that a fix has on arrival', () => {
  expect(createFeedWith({ measuredAtMs: -4000, receivedAtMs: 0 }).pollFix(1000, MOVING)).toBeNull();
});

it('accepts live fixes on a phone whose clock is ten minutes fast', () => {
  const feed = createFeedWith(
    { measuredAtMs: -600_000, receivedAtMs: 0 },
    { measuredAtMs: -599_000, receivedAtMs: 1040 },
  );

  expect(feed.pollFix(1040, MOVING)?.receivedAtMs).toBe(1040);
});

it('drops the fix after 5 s of movement without a new one', () => {
  expect(createFeedWith(FRESH_REPORT).pollFix(5000, MOVING)).toBeNull();
});

it('keeps the fix of a resting phone through its first steps', () => {
  const feed = createFeedWith(FRESH_REPORT);

  feed.pollFix(120_000, RESTING);

  expect(feed.pollFix(122_000, MOVING)).not.toBeNull();
});

it('drops the fix of a resting phone after five minutes', () => {
  expect(createFeedWith(FRESH_REPORT).pollFix(300_000, RESTING)).toBeNull();
});

it('drops the fix when location becomes unavailable', () => {
  const feed = createFeedWith(FRESH_REPORT);

  feed.addFix(null, 10, START_MS + 10);

  expect(feed.pollFix(10, RESTING)).toBeNull();
});
