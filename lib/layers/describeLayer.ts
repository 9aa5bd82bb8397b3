import type { LayerState } from '@/domain/layers/layerData';
import type { MapLayer } from '@/domain/layers/mapLayer';
import { suggestFields } from '@/domain/layerSettings/suggestFields';

import type { Formatter } from '../format/formatter';
import { i18n } from '../i18n/i18n';

function describeLayerDepth(layer: MapLayer, formatter: Formatter): string {
  if (layer.depthField || (layer.hasZ && layer.zMode === 'relative')) {
    return i18n.t('layers.depth.recorded');
  }
  if (layer.hasZ) return i18n.t('layers.depth.fromZ');
  const hasSuggestedDepthField =
    suggestFields({ layer, features: [] }, 'depthField', formatter.units).length > 0;
  return i18n.t(`layers.depth.${hasSuggestedDepthField ? 'unconfirmed' : 'assumed'}`, {
    depth: formatter.formatLength(layer.depthOffsetM),
  });
}

/** Says what a layer holds, or why it cannot be drawn. */
export function describeLayer(layer: MapLayer, formatter: Formatter): string {
  if (layer.status === 'noAccess') return i18n.t('layers.cause.noAccess');
  if (layer.statusReason) return i18n.t(`layers.cause.${layer.statusReason}`);
  return [
    layer.geometryType && i18n.t(`layers.geometry.${layer.geometryType}`),
    layer.geometryType === 'polyline' && describeLayerDepth(layer, formatter),
  ]
    .filter(Boolean)
    .join(' · ');
}

export function describeStateCause(state: LayerState): string | null {
  if (state.status === 'partial') return i18n.t(`layers.cause.${state.cause}`);
  const hasRefreshFailed = state.status === 'cached' && state.hasRefreshFailed;
  return hasRefreshFailed ? i18n.t('layers.cause.refreshFailed') : null;
}
