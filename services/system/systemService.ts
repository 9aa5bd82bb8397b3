import type { Unsubscribe } from '../subscription';

export type HapticEffect = 'selection' | 'impact' | 'success' | 'warning';

/** Operating-system facilities that are too small for a service of their own. */
export interface SystemService {
  appVersion: string;
  /** BCP 47 tag of the user's locale, for dates and numbers. */
  locale: string;
  createUuid(): string;
  /** Returns the SHA-256 digest of `text` in hexadecimal. */
  computeDigest(text: string): Promise<string>;
  playHaptic(effect: HapticEffect): void;
  keepScreenAwake(): Unsubscribe;
  clearImageCache(): Promise<void>;
  /** Handles the Android back button in place of the navigator. */
  interceptBackButton(onPress: () => void): Unsubscribe;
  watchForeground(onChange: (isForeground: boolean) => void): Unsubscribe;
}
