import createLimiter from 'p-limit';

import type { Layer } from '@/contract/layers';
import { applyLayerOverrides, type LayerOverrides, type MapLayer } from '@/domain/layers/mapLayer';

import type { SettingsStore } from '../settingsStore';
import type { MapResources } from './mapResources';

/** The user's overrides for the layers of one map. */
interface LayerSettingsCache {
  loadOverrides(): Promise<void>;
  applyOverrides(layer: Layer): MapLayer;
  /** Applies at once and is stored afterwards. An `undefined` value removes that override. */
  updateOverrides(layerId: string, changes: LayerOverrides): void;
}

export function createLayerSettingsCache(
  { webMaps, showError }: MapResources,
  settingsStore: SettingsStore,
  webMapId: string,
): LayerSettingsCache {
  let overridesByLayerId = new Map<string, LayerOverrides>();
  // A slider drag changes a value faster than it can be written, so only the latest one is.
  const unsavedOverrides = new Map<string, LayerOverrides>();
  const enqueueWrite = createLimiter(1);

  async function saveLatestOverrides(layerId: string): Promise<void> {
    const overrides = unsavedOverrides.get(layerId);
    unsavedOverrides.delete(layerId);
    if (overrides) await webMaps.saveOverrides(webMapId, layerId, overrides);
  }

  return {
    async loadOverrides() {
      const storedOverrides = await webMaps.readOverrides(webMapId);
      overridesByLayerId = new Map([...storedOverrides, ...overridesByLayerId]);
    },
    applyOverrides(layer) {
      const { defaultDepthOffsetM } = settingsStore.getState().settings;
      return applyLayerOverrides(
        layer,
        overridesByLayerId.get(layer.id) ?? {},
        defaultDepthOffsetM,
      );
    },
    updateOverrides(layerId, changes) {
      const entries = Object.entries({ ...overridesByLayerId.get(layerId), ...changes });
      const overrides = Object.fromEntries(entries.filter(([, value]) => value !== undefined));
      overridesByLayerId.set(layerId, overrides);
      unsavedOverrides.set(layerId, overrides);
      enqueueWrite(() => saveLatestOverrides(layerId)).catch(showError);
    },
  };
}
