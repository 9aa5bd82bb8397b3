import { i18n } from '../i18n/i18n';

/** A map can have hundreds of layers, and a summary must fit over a picture or above a list. */
const MAX_SUMMARY_NAME_COUNT = 3;

export function describeMissingLayers(layerNames: string[]): string {
  return i18n.t('layers.missing', { layerNames: layerNames.join(', ') });
}

export function summarizeLayerNames(layerNames: string[]): string {
  const names = layerNames.slice(0, MAX_SUMMARY_NAME_COUNT);
  const count = layerNames.length - names.length;
  if (count > 0) names.push(i18n.t('layers.more', { count }));
  return names.join(', ');
}

export function summarizeMissingLayers(layerNames: string[]): string {
  return describeMissingLayers([summarizeLayerNames(layerNames)]);
}
