import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { getFeatureTitle } from '@/domain/attributes/describeFeature';
import type { NearestFeature } from '@/domain/measurement/nearestFeatures';
import { useFormatter } from '@/hooks/useSettings';
import { describeProximity } from '@/lib/measurement/describeProximity';

import { FeatureSwatch } from './FeatureSwatch';

interface NearbyAssetRowProps {
  asset: NearestFeature;
  /** At 95%. */
  positionAccuracyM: number;
  onPress(): void;
}

export function NearbyAssetRow({
  asset,
  positionAccuracyM,
  onPress,
}: NearbyAssetRowProps): ReactElement {
  const formatter = useFormatter();
  const { layer, feature, nearestPoint } = asset;
  const proximity = describeProximity(nearestPoint, layer, positionAccuracyM, formatter);
  return (
    <ListRow
      title={getFeatureTitle(layer, feature, formatter.locale)}
      subtitle={layer.name}
      leading={<FeatureSwatch layer={layer} feature={feature} />}
      trailing={<Text variant="monoBold">{proximity.value}</Text>}
      onPress={onPress}
      className="border-t border-secondary py-2"
    />
  );
}
