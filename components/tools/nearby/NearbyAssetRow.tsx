import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FeatureSwatch } from '@/components/feature/FeatureSwatch';
import { Caption } from '@/components/ui/Caption';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { getFeatureTitle } from '@/domain/attributes/describeFeature';
import { findNearestPoint } from '@/domain/geometry/nearestPoint';
import type { LayerFeature } from '@/domain/layers/layerData';
import type { Viewpoint } from '@/domain/measurement/viewpoint';
import { useFormatter } from '@/hooks/useSettings';
import { describeProximity } from '@/lib/measurement/describeProximity';

interface NearbyAssetRowProps {
  asset: LayerFeature;
  viewpoint: Viewpoint;
  onPress(): void;
}

export function NearbyAssetRow({ asset, viewpoint, onPress }: NearbyAssetRowProps): ReactElement {
  const formatter = useFormatter();
  const { layer, feature } = asset;
  const nearestPoint = findNearestPoint(feature.geometry, viewpoint.position);
  const proximity = describeProximity(nearestPoint, layer, viewpoint.accuracyM, formatter);
  return (
    <ListRow
      title={getFeatureTitle(layer, feature, formatter.locale)}
      subtitle={layer.name}
      leading={<FeatureSwatch layer={layer} feature={feature} />}
      trailing={
        <View className="max-w-40">
          <Text variant="monoBold" className="text-right">
            {proximity.value}
          </Text>
          <Caption className="text-right">{proximity.detail}</Caption>
        </View>
      }
      onPress={onPress}
      className="border-t border-secondary py-2"
    />
  );
}
