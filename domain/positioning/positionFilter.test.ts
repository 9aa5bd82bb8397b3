import { computeOffset } from '@/domain/geodesy/groundOffsets';
import { TEST_ORIGIN } from '@/test/builders/layerBuilders';
import { buildFix, buildLatLon, buildRtkFix } from '@/test/builders/positioningBuilders';

import { updateEstimate, writePosition, type PositionEstimate } from './positionFilter';
import type { PositionFix } from './positionFix';

const PHONE_FIX = buildFix({ hAccM: 3 });
const RTK_FIX = buildRtkFix();

/** Feeds one fix a second along the east axis, starting at 0 ms. */
function createTrackDriver({ isStill = false } = {}) {
  let estimate: PositionEstimate | null = null;
  let timeMs = -1000;
  return {
    /** With `isBurst`, all the fixes arrive together with the last. */
    addFixes(template: PositionFix, eastsM: number[], { isBurst = false } = {}) {
      const lastTimeMs = timeMs + eastsM.length * 1000;
      for (const eastM of eastsM) {
        timeMs += 1000;
        const fix = { ...template, ...buildLatLon(eastM), time: new Date(timeMs).toISOString() };
        const receivedAtMs = isBurst ? lastTimeMs : timeMs;
        estimate = updateEstimate(estimate, { fix, receivedAtMs }, isStill, receivedAtMs);
      }
    },
    readEastM(delayMs = 0) {
      const position = { lat: 0, lon: 0 };
      writePosition(estimate!, timeMs + delayMs, position);
      return computeOffset(TEST_ORIGIN, position).eastM;
    },
  };
}

function listSteadyEastsM(speedMps: number, lastSecond: number): number[] {
  return Array.from({ length: lastSecond + 1 }, (_, second) => speedMps * second);
}

it('predicts a walk between fixes', () => {
  const driver = createTrackDriver();

  driver.addFixes(RTK_FIX, listSteadyEastsM(1.4, 10));

  expect(driver.readEastM(500)).toBeCloseTo(14.7, 2);
});

it('returns to the last fix when fixes stop', () => {
  const driver = createTrackDriver();

  driver.addFixes(PHONE_FIX, listSteadyEastsM(1.4, 30));

  expect(driver.readEastM(4500)).toBeCloseTo(42, 1);
});

it('does not jump when a correction arrives', () => {
  const driver = createTrackDriver();

  driver.addFixes(PHONE_FIX, [0, 0, 0, 4]);

  expect(driver.readEastM()).toBeCloseTo(0, 3);
});

it('is at the newest fix straight after a burst', () => {
  const driver = createTrackDriver();
  driver.addFixes(RTK_FIX, [0, 0, 0]);

  driver.addFixes(RTK_FIX, [1.4, 2.8, 4.2, 5.6], { isBurst: true });

  expect(driver.readEastM()).toBeCloseTo(5.6, 2);
});

it.each([
  ['source', PHONE_FIX],
  ['datum offset', buildRtkFix({ datumOffset: { eastM: 1.5, northM: 0, upM: 0 } })],
])('moves at once when the %s changes', (_name, nextFix) => {
  const driver = createTrackDriver();
  driver.addFixes(RTK_FIX, [0, 0, 0]);

  driver.addFixes(nextFix, [1.5]);

  expect([driver.readEastM(), driver.readEastM(900)]).toEqual(
    Array(2).fill(expect.closeTo(1.5, 3)),
  );
});

it('moves at once to a fix that is far away', () => {
  const driver = createTrackDriver();

  driver.addFixes(PHONE_FIX, [0, 0, 0, 300]);

  expect(driver.readEastM()).toBeCloseTo(300, 2);
});

describe('while the motion sensors show no steps', () => {
  it('holds a phone position that wanders within its accuracy', () => {
    const driver = createTrackDriver({ isStill: true });

    driver.addFixes(PHONE_FIX, [0, 0, 1, 3, -2, 4, 2]);

    expect(driver.readEastM(900)).toBeCloseTo(0, 3);
  });

  it('follows a correction beyond the accuracy', () => {
    const driver = createTrackDriver({ isStill: true });

    driver.addFixes(PHONE_FIX, [0, 0, 0, ...Array(10).fill(8)]);

    expect(driver.readEastM()).toBeCloseTo(8, 1);
  });

  it('follows a much more accurate fix', () => {
    const driver = createTrackDriver({ isStill: true });
    driver.addFixes(buildFix({ hAccM: 12 }), [0, 0, 0]);

    driver.addFixes(PHONE_FIX, Array(8).fill(2));

    expect(driver.readEastM()).toBeCloseTo(2, 1);
  });

  it.each([2, 25])('follows a vehicle at a constant %d m/s', (speedMps) => {
    const driver = createTrackDriver({ isStill: true });

    driver.addFixes(PHONE_FIX, listSteadyEastsM(speedMps, 20));

    expect(driver.readEastM(500)).toBeCloseTo(speedMps * 20.5, 1);
  });

  it('never holds a receiver position', () => {
    const driver = createTrackDriver({ isStill: true });

    driver.addFixes(RTK_FIX, [0, 0, 0, ...Array(6).fill(0.03)]);

    expect(driver.readEastM()).toBeCloseTo(0.03, 3);
  });
});
