import type { ReactElement } from 'react';

import { SheetHeading } from '@/components/ui/SheetHeading';
import { getFeatureTitle } from '@/domain/attributes/describeFeature';
import type { LayerFeature } from '@/domain/layers/layerData';
import { useFormatter } from '@/hooks/useSettings';

import { FeatureSwatch } from './FeatureSwatch';

export function AssetHeading({
  asset,
  label,
}: {
  asset: LayerFeature;
  label: string;
}): ReactElement {
  const { locale } = useFormatter();
  const title = getFeatureTitle(asset.layer, asset.feature, locale);
  return <SheetHeading swatch={<FeatureSwatch {...asset} />} label={label} title={title} />;
}
