import type { WebMap } from '@/contract/maps';

/** Only the portal's own times, so that the device's clock has no part in a comparison. */
export interface MapVersion {
  modified: string;
  /** `lastEditedAt` of every available layer, by layer id. */
  editTimes: Record<string, string | null>;
}

export function readMapVersion({ modified, layers }: WebMap): MapVersion {
  const availableLayers = layers.filter(({ status }) => status === 'available');
  const entries = availableLayers.map(({ id, lastEditedAt }) => [id, lastEditedAt]);
  return { modified, editTimes: Object.fromEntries(entries) };
}

export function isLaterTime(time: string | null, baselineTime: string | null): boolean {
  if (time === null) return false;
  return baselineTime === null || Date.parse(time) > Date.parse(baselineTime);
}

/** Whether the map or a layer was edited since `baseline`, or another layer became available. */
export function isNewerVersion(version: MapVersion, baseline: MapVersion): boolean {
  return (
    isLaterTime(version.modified, baseline.modified) ||
    Object.entries(version.editTimes).some(
      ([layerId, editTime]) =>
        !(layerId in baseline.editTimes) || isLaterTime(editTime, baseline.editTimes[layerId]),
    )
  );
}
