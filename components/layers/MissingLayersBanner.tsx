import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { describeMissingLayers } from '@/lib/layers/describeMissingLayers';

export function MissingLayersBanner({ layerNames }: { layerNames: string[] }): ReactElement | null {
  if (layerNames.length === 0) return null;
  return <Banner message={describeMissingLayers(layerNames)} />;
}
