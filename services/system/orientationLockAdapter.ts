import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { Dimensions } from 'react-native';

import { TABLET_MIN_WIDTH_PX } from '@/constants/theme';

/** A phone in landscape has no room for a sheet and the overlay. Tablets rotate freely. */
export async function lockPhoneToPortrait(): Promise<void> {
  const { width, height } = Dimensions.get('screen');
  if (Math.min(width, height) < TABLET_MIN_WIDTH_PX) await lockAsync(OrientationLock.PORTRAIT_UP);
}
