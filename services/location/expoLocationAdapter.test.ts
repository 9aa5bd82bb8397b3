import * as Location from 'expo-location';
import { Magnetometer } from 'expo-sensors';
import { Platform } from 'react-native';

import { createExpoLocation } from './expoLocationAdapter';

jest.mock('expo-location', () => ({
  Accuracy: { BestForNavigation: 6 },
  watchPositionAsync: jest.fn(),
  watchHeadingAsync: jest.fn(),
}));
jest.mock('expo-sensors', () => ({
  Magnetometer: { setUpdateInterval: jest.fn(), addListener: jest.fn() },
}));

const watchPositionAsync = jest.mocked(Location.watchPositionAsync);
const watchHeadingAsync = jest.mocked(Location.watchHeadingAsync);
const addFieldListener = jest.mocked(Magnetometer.addListener);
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
  addFieldListener.mockReturnValue({ remove });
});

afterEach(() => jest.useRealTimers().restoreAllMocks());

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

describe('heading accuracy', () => {
  function watchAccuracy(platform: 'ios' | 'android') {
    jest.replaceProperty(Platform, 'OS', platform);
    const onAccuracy = jest.fn();
    return { onAccuracy, unsubscribe: createExpoLocation().watchHeadingAccuracy(onAccuracy) };
  }

  function emitLevel(accuracy: number): void {
    watchHeadingAsync.mock.calls[0][0]({ accuracy, magHeading: 10, trueHeading: -1 });
  }

  function emitField(strengthUt: number): void {
    addFieldListener.mock.calls[0][0]({
      x: 0,
      y: 0.6 * strengthUt,
      z: -0.8 * strengthUt,
      timestamp: 1,
    });
  }

  it.each([
    [3, 10],
    [2, 35],
    [1, 50],
    [0, null],
    [-1, null],
  ])('maps level %d to %s° on iOS', (level, expectedDeg) => {
    const { onAccuracy } = watchAccuracy('ios');

    emitLevel(level);

    expect(onAccuracy).toHaveBeenLastCalledWith(expectedDeg);
  });

  it.each([
    [3, 15],
    [2, 35],
    [1, 50],
    [0, null],
  ])('maps level %d to %s° on Android', (level, expectedDeg) => {
    const { onAccuracy } = watchAccuracy('android');
    emitField(50);

    emitLevel(level);

    expect(onAccuracy).toHaveBeenLastCalledWith(expectedDeg);
  });

  it.each([15, 80])(
    'is unknown on Android in a field of %d µT, despite the best level',
    (strengthUt) => {
      const { onAccuracy } = watchAccuracy('android');
      emitField(50);
      emitLevel(3);

      emitField(strengthUt);

      expect(onAccuracy).toHaveBeenLastCalledWith(null);
    },
  );

  it('recovers on Android when a disturbance ends', () => {
    const { onAccuracy } = watchAccuracy('android');
    emitField(80);
    emitLevel(3);

    emitField(50);

    expect(onAccuracy).toHaveBeenLastCalledWith(15);
  });

  it('releases the compass and the magnetometer on Android', async () => {
    watchAccuracy('android').unsubscribe();

    await jest.advanceTimersByTimeAsync(0);

    expect(remove).toHaveBeenCalledTimes(2);
  });
});
