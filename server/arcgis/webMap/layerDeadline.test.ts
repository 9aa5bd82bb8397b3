import { startLayerDeadline } from './layerDeadline';

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

it.each([
  ['5 s after the only other layer arrived', [100], 5100],
  ['5 s after the latest of several arrived', [100, 4000], 9000],
  ['1 s before the request deadline when no layer arrives', [], 11_000],
  ['1 s before the request deadline while layers keep arriving', [4000, 8000], 11_000],
])('rejects a stalled layer %s', async (_name, arrivalTimesMs, expectedTimeMs) => {
  const deadline = startLayerDeadline(5000, 12_000);
  arrivalTimesMs.forEach((timeMs) => setTimeout(deadline.recordArrival, timeMs));
  const rejectionTimeMs = deadline.waitFor(new Promise(() => undefined)).catch(() => Date.now());

  await jest.runAllTimersAsync();

  expect(await rejectionTimeMs).toBe(expectedTimeMs);
});
