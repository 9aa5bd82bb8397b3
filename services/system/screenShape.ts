import { Dimensions } from 'react-native';

/** Reads the display, not the window, which can have the other shape in split screen. */
export function isScreenLandscape(): boolean {
  const { width, height } = Dimensions.get('screen');
  return width > height;
}
