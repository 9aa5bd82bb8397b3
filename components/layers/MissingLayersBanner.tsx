import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';

export function MissingLayersBanner({ layerNames }: { layerNames: string[] }): ReactElement | null {
  const { t } = useTranslation();
  if (layerNames.length === 0) return null;
  return <Banner message={t('layers.missing', { layerNames: layerNames.join(', ') })} />;
}
