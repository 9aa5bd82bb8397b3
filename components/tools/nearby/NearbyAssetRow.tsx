import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { FeatureSwatch } from '@/components/feature/FeatureSwatch';
import { Caption } from '@/components/ui/Caption';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { getFeatureTitle } from '@/domain/attributes/describeFeature';
import { findNearestPoint } from '@/domain/geometry/nearestPoint';
import type { LayerFeature } from '@/domain/layers/layerData';
import { createViewpoint } from '@/domain/measurement/viewpoint';
import { useHasLargeText } from '@/hooks/useFontScale';
import { usePositionValue } from '@/hooks/usePosition';
import { useFormatter } from '@/hooks/useSettings';
import { describeProximity, type ProximityDescription } from '@/lib/measurement/describeProximity';

interface NearbyAssetRowProps {
  asset: LayerFeature;
  onPress(): void;
}

/** Renders the caller only when the text changes: twenty rows at once would delay a frame. */
function useProximity({ layer, feature }: LayerFeature): ProximityDescription | null {
  const formatter = useFormatter();
  return usePositionValue(
    useShallow(({ position, ...status }) => {
      if (!position) return null;
      const { accuracyM } = createViewpoint({ ...status, position });
      const nearestPoint = findNearestPoint(feature.geometry, position);
      return describeProximity(nearestPoint, layer, accuracyM, formatter);
    }),
  );
}

export function NearbyAssetRow({ asset, onPress }: NearbyAssetRowProps): ReactElement {
  const formatter = useFormatter();
  const { layer, feature } = asset;
  const proximity = useProximity(asset);
  const rowProps = {
    title: getFeatureTitle(layer, feature, formatter.locale),
    leading: <FeatureSwatch layer={layer} feature={feature} />,
    onPress,
    className: 'border-t border-secondary py-2',
  };
  if (useHasLargeText()) {
    const distance = [proximity?.value, proximity?.detail].filter(Boolean).join(' ');
    return <ListRow {...rowProps} subtitle={`${layer.name}\n${distance}`} trailing={null} />;
  }
  return (
    <ListRow
      {...rowProps}
      subtitle={layer.name}
      trailing={
        <View className="max-w-40">
          <Text variant="monoBold" className="text-right">
            {proximity?.value}
          </Text>
          <Caption className="text-right">{proximity?.detail}</Caption>
        </View>
      }
    />
  );
}
