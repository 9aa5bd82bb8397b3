import * as ScreenOrientation from 'expo-screen-orientation';
import { DeviceMotion, type DeviceMotionMeasurement } from 'expo-sensors';
import { Dimensions, Platform } from 'react-native';

import type { MotionSample } from '@/domain/positioning/motionSample';

import { createExpoMotion } from './expoMotionAdapter';

jest.mock('expo-sensors', () => ({
  DeviceMotion: { setUpdateInterval: jest.fn(), addListener: jest.fn() },
}));
jest.mock('expo-screen-orientation', () => ({
  ...jest.requireActual('expo-screen-orientation/src/ScreenOrientation.types'),
  getOrientationAsync: jest.fn(),
  addOrientationChangeListener: () => ({ remove: jest.fn() }),
}));

const { UNKNOWN, PORTRAIT_UP, LANDSCAPE_LEFT, LANDSCAPE_RIGHT } = ScreenOrientation.Orientation;
const ROTATION = { alpha: 0.1, beta: 0.2, gamma: 0.3, timestamp: 12.5 };
const PORTRAIT_SCREEN = { width: 820, height: 1180, scale: 2, fontScale: 1 };
const LANDSCAPE_SCREEN = { width: 1180, height: 820, scale: 2, fontScale: 1 };

async function collectSamples(
  events: Partial<DeviceMotionMeasurement>[],
  interfaceOrientation = PORTRAIT_UP,
  screenSize = interfaceOrientation === PORTRAIT_UP ? PORTRAIT_SCREEN : LANDSCAPE_SCREEN,
) {
  jest.spyOn(Dimensions, 'get').mockReturnValue(screenSize);
  const samples: MotionSample[] = [];
  jest.mocked(ScreenOrientation.getOrientationAsync).mockResolvedValue(interfaceOrientation);
  createExpoMotion().watchMotion((sample) => samples.push(sample));
  await Promise.resolve();
  const [listener] = jest.mocked(DeviceMotion.addListener).mock.lastCall!;
  events.forEach((event) => listener({ orientation: 0, ...event } as DeviceMotionMeasurement));
  return samples;
}

afterEach(() => jest.restoreAllMocks());

it('converts an event to a sample', async () => {
  const acceleration = { x: 3, y: 0, z: -4, timestamp: 12.5 };

  expect(await collectSamples([{ rotation: ROTATION, acceleration }])).toEqual([
    {
      platform: Platform.OS,
      rotation: ROTATION,
      screenRotationDeg: 0,
      accelerationMps2: 5,
      sensorTimeMs: 12_500,
    },
  ]);
});

it('skips events with no rotation or a repeated one', async () => {
  expect(await collectSamples([{}, { rotation: ROTATION }, { rotation: ROTATION }])).toHaveLength(
    1,
  );
});

it.each([
  ['an iPhone that is locked to portrait and held sideways', 'ios', -90, PORTRAIT_UP, 0],
  ['an iPad with its top edge to the left', 'ios', -90, LANDSCAPE_RIGHT, 90],
  ['an iPad with its top edge to the right', 'ios', 90, LANDSCAPE_LEFT, -90],
  ['an Android tablet with its top edge to the left', 'android', 90, LANDSCAPE_RIGHT, 90],
  ['an Android tablet whose natural orientation is landscape', 'android', 0, LANDSCAPE_RIGHT, 0],
] as const)(
  'gives the screen rotation of %s',
  async (_name, platform, orientation, interfaceOrientation, expectedDeg) => {
    jest.replaceProperty(Platform, 'OS', platform);

    const [sample] = await collectSamples(
      [{ rotation: ROTATION, orientation }],
      interfaceOrientation,
    );

    expect(sample.screenRotationDeg).toBe(expectedDeg);
  },
);

describe('while iOS reports no interface orientation', () => {
  const buildEvent = (gamma: number) => ({ rotation: { ...ROTATION, beta: 0, gamma } });

  beforeEach(() => void jest.replaceProperty(Platform, 'OS', 'ios'));

  it.each([
    ['left', -1.2, 90],
    ['right', 1.2, -90],
  ])(
    'uses gravity for a landscape iPad with its top edge to the %s',
    async (_side, gamma, expectedDeg) => {
      const [sample] = await collectSamples([buildEvent(gamma)], UNKNOWN, LANDSCAPE_SCREEN);

      expect(sample.screenRotationDeg).toBe(expectedDeg);
    },
  );

  it('gives no sample for a landscape iPad that has only lain flat', async () => {
    expect(await collectSamples([buildEvent(0.1)], UNKNOWN, LANDSCAPE_SCREEN)).toEqual([]);
  });

  it('keeps the rotation when the iPad is then aimed at the ground', async () => {
    const flatEvent = { rotation: { ...ROTATION, gamma: 0.1, timestamp: 13 } };

    const samples = await collectSamples([buildEvent(-1.2), flatEvent], UNKNOWN, LANDSCAPE_SCREEN);

    expect(samples.map((sample) => sample.screenRotationDeg)).toEqual([90, 90]);
  });

  it('does not rotate a portrait screen that is held sideways', async () => {
    const [sample] = await collectSamples([buildEvent(-1.2)], UNKNOWN, PORTRAIT_SCREEN);

    expect(sample.screenRotationDeg).toBe(0);
  });
});
