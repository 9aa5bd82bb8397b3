import Constants from 'expo-constants';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import { Image } from 'expo-image';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import { AppState, BackHandler } from 'react-native';

import type { HapticEffect, SystemService } from './systemService';

const HAPTIC_PLAYERS: Record<HapticEffect, () => Promise<void>> = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

export function createExpoSystem(): SystemService {
  return {
    appVersion: Constants.expoConfig?.version ?? '',
    locale: getLocales()[0].languageTag,
    createUuid: () => randomUUID(),
    computeDigest: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
    // Haptics and the wake lock are conveniences: a device that refuses them still works.
    playHaptic: (effect) => void Promise.allSettled([HAPTIC_PLAYERS[effect]()]),
    keepScreenAwake() {
      const tag = randomUUID();
      const activation = Promise.allSettled([activateKeepAwakeAsync(tag)]);
      return () => void Promise.allSettled([activation.then(() => deactivateKeepAwake(tag))]);
    },
    async clearImageCache() {
      await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
    },
    interceptBackButton(onPress) {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onPress();
        return true;
      });
      return () => subscription.remove();
    },
    watchForeground(onChange) {
      // iOS reports `inactive` under a system prompt, while the app is still visible.
      const subscription = AppState.addEventListener('change', (state) =>
        onChange(state !== 'background'),
      );
      return () => subscription.remove();
    },
  };
}
