import * as Location from 'expo-location';

import { createExpoLocation } from './expoLocationAdapter';

jest.mock('expo-location', () => ({
  Accuracy: { BestForNavigation: 6 },
  watchPositionAsync: jest.fn(),
  watchHeadingAsync: jest.fn(),
}));

const watchPositionAsync = jest.mocked(Location.watchPositionAsync);
const watchHeadingAsync = jest.mocked(Location.watchHeadingAsync);
const remove = jest.fn();

function readFix(overrides: Partial<Location.LocationObjectCoords>) {
  const onFix = jest.fn();
  createExpoLocation().watchPosition(onFix);
  const coords = {
    latitude: 49.9,
    longitude: -119.5,
    accuracy: 4,
    altitude: 340,
    altitudeAccuracy: 6,
    heading: 270,
    speed: 1,
    ...overrides,
  };
  watchPositionAsync.mock.calls[0][1]({ coords, timestamp: Date.UTC(2027, 0, 8) + 0.25 });
  return onFix.mock.lastCall[0];
}

beforeEach(() => {
  jest.useFakeTimers().resetAllMocks();
  watchPositionAsync.mockResolvedValue({ remove });
  watchHeadingAsync.mockResolvedValue({ remove });
});

afterEach(() => jest.useRealTimers());

it('converts a location to a device fix, without its course as a heading', () => {
  expect(readFix({})).toEqual({
    lat: 49.9,
    lon: -119.5,
    hAccM: 4,
    altM: 340,
    vAccM: 6,
    isAccuracyEstimated: false,
    source: 'device',
    fixQuality: 'autonomous',
    time: '2027-01-08T00:00:00.000Z',
  });
});

it.each([-1, 0, null])('gives no fix for an accuracy of %s', (accuracy) => {
  expect(readFix({ accuracy })).toBeNull();
});

it('leaves out an altitude that has no accuracy', () => {
  expect(readFix({ altitudeAccuracy: -1 })).not.toHaveProperty('altM');
});

it('removes a watch that starts after its caller has unsubscribed', async () => {
  createExpoLocation().watchPosition(jest.fn())();

  await jest.advanceTimersByTimeAsync(0);

  expect(remove).toHaveBeenCalledTimes(1);
});

it('reports that location is unavailable when the stream fails', () => {
  const onFix = jest.fn();
  createExpoLocation().watchPosition(onFix);

  watchPositionAsync.mock.calls[0][2]?.('Location services are disabled');

  expect(onFix.mock.calls).toEqual([[null]]);
});

it('starts a rejected watch again', async () => {
  watchPositionAsync.mockRejectedValueOnce(new Error('Location request failed'));
  createExpoLocation().watchPosition(jest.fn());

  await jest.advanceTimersByTimeAsync(60_000);

  expect(watchPositionAsync).toHaveBeenCalledTimes(2);
});

it.each([
  [3, 10],
  [2, 35],
  [1, 50],
  [0, null],
  [-1, null],
])('maps compass level %d to %s°', (accuracy, expectedDeg) => {
  const onAccuracy = jest.fn();
  createExpoLocation().watchHeadingAccuracy(onAccuracy);

  watchHeadingAsync.mock.calls[0][0]({ accuracy, magHeading: 10, trueHeading: -1 });

  expect(onAccuracy).toHaveBeenCalledWith(expectedDeg);
});
