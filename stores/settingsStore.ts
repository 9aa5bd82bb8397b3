import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Settings } from '@/domain/settings/settings';
import { createFormatter, type Formatter } from '@/lib/format/formatter';
import type { SettingsRepository } from '@/repositories/settingsRepository';

interface SettingsState {
  settings: Settings;
  /** Follows `settings.units`. */
  formatter: Formatter;
  /** Applies `changes` once they are stored. A failure is shown and changes nothing. */
  updateSettings(changes: Partial<Settings>): Promise<void>;
}

export type SettingsStore = StoreApi<SettingsState>;

export async function createSettingsStore(
  repository: SettingsRepository,
  locale: string,
  onSaveError: (error: unknown) => void,
): Promise<SettingsStore> {
  const storedSettings = await repository.readSettings();
  const formatters = {
    metric: createFormatter('metric', locale),
    imperial: createFormatter('imperial', locale),
  };

  return createStore<SettingsState>((set, get) => ({
    settings: storedSettings,
    formatter: formatters[storedSettings.units],
    async updateSettings(changes) {
      try {
        await repository.saveSettings(changes);
        const settings = { ...get().settings, ...changes };
        set({ settings, formatter: formatters[settings.units] });
      } catch (error) {
        onSaveError(error);
      }
    },
  }));
}
