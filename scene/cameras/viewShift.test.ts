import { computeViewShiftPx } from './viewShift';

/** Leaves 100 to 400 px of an 800 px view uncovered. */
const SHEET_INSETS = { top: 100, bottom: 400 };

it('centres a covered point above the sheet', () => {
  expect(computeViewShiftPx(550, 800, SHEET_INSETS)).toBe(300);
});

it('keeps the lower edge of the view behind the sheet', () => {
  expect(computeViewShiftPx(750, 800, SHEET_INSETS)).toBe(368);
});

it('never moves the view down', () => {
  expect(computeViewShiftPx(120, 800, SHEET_INSETS)).toBe(0);
});

it('leaves the view in place beside a side panel', () => {
  expect(computeViewShiftPx(750, 800, { top: 100, bottom: 0 })).toBe(0);
});
