import { translatePosition } from '@/domain/geodesy/groundOffsets';

import { frameGuidance } from './guidanceFraming';
import { convertToScreenPoint } from './viewport';

const USER = { lat: 49.888, lon: -119.496 };
const CENTERED_VIEWPORT = { center: USER, metersPerPx: 0.1 };
/** A small phone, whose sheet reaches the middle of the pane. */
const LAYOUT = {
  size: { widthPx: 360, heightPx: 576 },
  bounds: { left: 0, top: 120, right: 360, bottom: 288 },
};

it.each([
  [0, 0],
  [0, 10],
  [0, -150],
  [200, 5],
  [-40, -40],
])('shows the user and a target %d m east and %d m north above the sheet', (eastM, northM) => {
  const target = translatePosition(USER, eastM, northM);

  const viewport = frameGuidance(CENTERED_VIEWPORT, USER, target, LAYOUT);

  for (const position of [USER, target]) {
    const { xPx, yPx } = convertToScreenPoint(viewport, LAYOUT.size, position);
    expect(Math.min(xPx, 360 - xPx, yPx - 120, 288 - yPx)).toBeGreaterThan(24);
  }
});

it('keeps the viewport when the position moves a little', () => {
  const target = translatePosition(USER, 0, 100);
  const viewport = frameGuidance(CENTERED_VIEWPORT, USER, target, LAYOUT);

  expect(frameGuidance(viewport, translatePosition(USER, 2, -2), target, LAYOUT)).toBe(viewport);
});

it('zooms in as the user nears the target', () => {
  const target = translatePosition(USER, 0, 100);
  const viewport = frameGuidance(CENTERED_VIEWPORT, USER, target, LAYOUT);

  const { metersPerPx } = frameGuidance(viewport, translatePosition(USER, 0, 75), target, LAYOUT);

  expect(metersPerPx).toBeCloseTo(viewport.metersPerPx / 4);
});
