import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { isLayerComplete, type LayerData } from '@/domain/layers/layerData';

export function IncompleteLayersBanner({ layers }: { layers: LayerData[] }): ReactElement | null {
  const { t } = useTranslation();
  if (layers.length === 0) return <Banner message={t('layers.none')} />;
  if (layers.every(({ state }) => isLayerComplete(state))) return null;
  return <Banner message={t('layers.incompleteWarning')} />;
}
