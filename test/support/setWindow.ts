import { Dimensions, type ScaledSize } from 'react-native';

export const PHONE_WINDOW: ScaledSize = { width: 390, height: 844, scale: 2, fontScale: 1 };
export const TABLET_WINDOW: ScaledSize = { ...PHONE_WINDOW, width: 1180, height: 820 };

/** Call it before rendering. Each test starts with `PHONE_WINDOW`. */
export function setWindow(window: ScaledSize): void {
  Dimensions.set({ window, screen: window });
}
