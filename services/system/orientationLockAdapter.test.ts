import { lockAsync } from 'expo-screen-orientation';
import { AppState, Dimensions } from 'react-native';

import { lockPhoneToPortrait } from './orientationLockAdapter';

jest.mock('expo-screen-orientation', () => ({
  lockAsync: jest.fn(),
  OrientationLock: { PORTRAIT_UP: 3 },
}));

it.each([
  [{ width: 844, height: 390 }, [[3]]],
  [{ width: 1180, height: 820 }, []],
])('gives a screen of %j the orientation locks %j', (size, expectedCalls) => {
  lockAsync.mockClear();
  jest.spyOn(Dimensions, 'get').mockReturnValue(size);

  lockPhoneToPortrait();

  expect(lockAsync.mock.calls).toEqual(expectedCalls);
});

it('locks a phone again when the app becomes active', () => {
  jest.spyOn(Dimensions, 'get').mockReturnValue({ width: 390, height: 844 });
  lockPhoneToPortrait();
  const [, reportAppState] = AppState.addEventListener.mock.lastCall;
  lockAsync.mockClear();

  reportAppState('active');

  expect(lockAsync).toHaveBeenCalledTimes(1);
});
