import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { AppState, Dimensions } from 'react-native';

import { TABLET_MIN_WIDTH_PX } from '@/constants/theme';

function applyLock(): void {
  const { width, height } = Dimensions.get('screen');
  if (Math.min(width, height) >= TABLET_MIN_WIDTH_PX) return;
  // Android rejects while it has no activity. The next activation applies the lock.
  void Promise.allSettled([lockAsync(OrientationLock.PORTRAIT_UP)]);
}

/** A phone in landscape has no room for a sheet and the overlay. Tablets rotate freely. */
export function lockPhoneToPortrait(): void {
  applyLock();
  // On Android the lock belongs to the activity, which the JavaScript runtime can outlive.
  AppState.addEventListener('change', (state) => state === 'active' && applyLock());
}
