import { i18n } from '../i18n/i18n';

/** A map can have hundreds of layers, and the text must fit a banner or a photo's stamp. */
const MAX_LAYER_NAME_COUNT = 3;

export function describeMissingLayers(layerNames: string[]): string {
  const names = layerNames.slice(0, MAX_LAYER_NAME_COUNT);
  const count = layerNames.length - names.length;
  if (count > 0) names.push(i18n.t('layers.more', { count }));
  return i18n.t('layers.missing', { layerNames: names.join(', ') });
}
