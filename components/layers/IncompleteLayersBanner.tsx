import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MissingLayersBanner } from '@/components/tools/ToolNotices';
import { Banner } from '@/components/ui/Banner';
import type { LayerData } from '@/domain/layers/layerData';
import { listMissingLayerNames } from '@/domain/measurement/layerFilters';

export function IncompleteLayersBanner({ layers }: { layers: LayerData[] }): ReactElement {
  const { t } = useTranslation();
  if (layers.length === 0) return <Banner message={t('layers.none')} />;
  return <MissingLayersBanner layerNames={listMissingLayerNames(layers)} />;
}
