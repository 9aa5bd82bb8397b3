import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, type BannerProps } from '@/components/ui/Banner';
import type { LayerData } from '@/domain/layers/layerData';
import { describeMissingLayers, summarizeMissingLayers } from '@/lib/layers/describeMissingLayers';

interface MissingLayersBannerProps extends Pick<BannerProps, 'action'> {
  layerNames: string[];
  /** Those of `layerNames` that are still loading are only counted, so that the others stand out. */
  layers?: readonly LayerData[];
  /** Names only the first few layers, where a long list would cover the content. */
  isSummary?: boolean;
}

function isLoading(layerName: string, layers: readonly LayerData[]): boolean {
  return layers.some(({ layer, state }) => layer.name === layerName && state.status === 'loading');
}

export function MissingLayersBanner({
  layerNames,
  layers = [],
  isSummary = false,
  action,
}: MissingLayersBannerProps): ReactElement | null {
  const { t } = useTranslation();
  if (layerNames.length === 0) return null;

  const settledNames = layerNames.filter((name) => !isLoading(name, layers));
  const loadingCount = layerNames.length - settledNames.length;
  const createMessage = isSummary ? summarizeMissingLayers : describeMissingLayers;
  const lines = [
    settledNames.length > 0 && createMessage(settledNames),
    loadingCount > 0 && t('layers.stillLoading', { count: loadingCount }),
  ];
  return <Banner message={lines.filter(Boolean).join('\n')} action={action} />;
}
