import { createHash, randomUUID } from 'node:crypto';

import type { HapticEffect, SystemService } from '@/services/system/systemService';

import { createEmitter } from './emitter';

export interface FakeSystem extends SystemService {
  playedHaptics: HapticEffect[];
  wakeLockCount: number;
  imageCacheClearCount: number;
  setForeground(isForeground: boolean): void;
  pressBackButton(): void;
}

export function createFakeSystem(): FakeSystem {
  const foregroundChanges = createEmitter<boolean>();
  const backButtonPresses = createEmitter<void>();
  const system: FakeSystem = {
    appVersion: '1.0.0',
    locale: 'en-GB',
    playedHaptics: [],
    wakeLockCount: 0,
    imageCacheClearCount: 0,
    createUuid: () => randomUUID(),
    computeDigest: async (text) => createHash('sha256').update(text).digest('hex'),
    playHaptic: (effect) => void system.playedHaptics.push(effect),
    keepScreenAwake() {
      system.wakeLockCount++;
      return () => void system.wakeLockCount--;
    },
    clearImageCache: async () => void system.imageCacheClearCount++,
    interceptBackButton: backButtonPresses.subscribe,
    pressBackButton: backButtonPresses.emit,
    watchForeground: foregroundChanges.subscribe,
    setForeground: foregroundChanges.emit,
  };
  return system;
}
