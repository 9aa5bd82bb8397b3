import { useTranslation } from 'react-i18next';

import { createWarning, type Notice } from '@/components/notices/notice';
import type { LayerDataResult } from '@/hooks/useLayerData';
import { summarizeLayerNames } from '@/lib/layers/describeMissingLayers';

/** Names the layers that failed, because the layer count is often short for a lasting reason too. */
export function useFailedLayerNotices({ layers, retryLayer }: LayerDataResult): Notice[] {
  const { t } = useTranslation();
  const failedLayers = layers
    .filter(({ state }) => state.status === 'failed')
    .map(({ layer }) => layer);
  if (failedLayers.length === 0) return [];

  const layerNames = summarizeLayerNames(failedLayers.map(({ name }) => name));
  const action = {
    label: t('common.retry'),
    onPress: () => failedLayers.forEach(({ id }) => retryLayer(id)),
  };
  return [{ ...createWarning(t('layers.failedToLoad', { layerNames })), action }];
}
