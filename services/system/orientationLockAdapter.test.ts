import { lockAsync } from 'expo-screen-orientation';
import { Dimensions } from 'react-native';

import { lockPhoneToPortrait } from './orientationLockAdapter';

jest.mock('expo-screen-orientation', () => ({
  lockAsync: jest.fn(),
  OrientationLock: { PORTRAIT_UP: 3 },
}));

it.each([
  [{ width: 844, height: 390 }, [[3]]],
  [{ width: 1180, height: 820 }, []],
])('gives a screen of %j the orientation locks %j', async (size, expectedCalls) => {
  lockAsync.mockClear();
  jest.spyOn(Dimensions, 'get').mockReturnValue(size);

  await lockPhoneToPortrait();

  expect(lockAsync.mock.calls).toEqual(expectedCalls);
});
