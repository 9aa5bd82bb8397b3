import type { ReactElement } from 'react';

import { Banner, type BannerProps } from '@/components/ui/Banner';
import { describeMissingLayers, summarizeMissingLayers } from '@/lib/layers/describeMissingLayers';

interface MissingLayersBannerProps extends Pick<BannerProps, 'action'> {
  layerNames: string[];
  /** Names only the first few layers, where a long list would cover the content. */
  isSummary?: boolean;
}

export function MissingLayersBanner({
  layerNames,
  isSummary = false,
  action,
}: MissingLayersBannerProps): ReactElement | null {
  if (layerNames.length === 0) return null;
  const createMessage = isSummary ? summarizeMissingLayers : describeMissingLayers;
  return <Banner message={createMessage(layerNames)} action={action} />;
}
