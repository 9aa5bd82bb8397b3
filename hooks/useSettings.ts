import { useStore } from 'zustand';

import type { Settings } from '@/domain/settings/settings';
import type { Formatter } from '@/lib/format/formatter';

import { useAppScope } from './useAppScope';

export function useSettings(): Settings {
  return useStore(useAppScope().settingsStore, (state) => state.settings);
}

export function useUpdateSettings(): (changes: Partial<Settings>) => Promise<void> {
  return useStore(useAppScope().settingsStore, (state) => state.updateSettings);
}

export function useFormatter(): Formatter {
  return useStore(useAppScope().settingsStore, (state) => state.formatter);
}
