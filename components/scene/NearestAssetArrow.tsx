import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { findNearestPoint } from '@/domain/geometry/nearestPoint';
import type { LayerFeature } from '@/domain/layers/layerData';
import { computeMapUncertaintyM } from '@/domain/measurement/viewpoint';
import { useHasLargeTextOnPhone } from '@/hooks/useFontScale';
import { usePositionStatus } from '@/hooks/usePosition';
import { useFormatter } from '@/hooks/useSettings';
import type { ViewInsets } from '@/scene/labels/labelLayout';
import type { LabelTracker } from '@/scene/labels/labelTracker';

import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

/** With large text, the heading is left out so that the card covers less of the view. */
function AssetSummary({ name, distance }: { name: string; distance: string }): ReactElement {
  const { t } = useTranslation();
  const isCompact = useHasLargeTextOnPhone();
  return (
    <View className="shrink">
      <Text variant="caption" color="on-overlay" numberOfLines={2}>
        {isCompact ? name : t('scene.nearestAsset')}
      </Text>
      <Text variant={isCompact ? 'captionBold' : 'bodyBold'} color="on-overlay">
        {isCompact ? distance : t('scene.nearestAssetDetail', { name, distance })}
      </Text>
    </View>
  );
}

interface ArrowCardProps {
  asset: LayerFeature;
  angleDeg: number;
}

function ArrowCard({ asset: { layer, feature }, angleDeg }: ArrowCardProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDistance, formatAccuracy } = useFormatter();
  const { position, fix } = usePositionStatus();
  if (!position) return null;

  const { distanceM } = findNearestPoint(feature.geometry, position);
  const accuracyM = Math.hypot(fix ? computeMapUncertaintyM(fix) : 0, layer.recordAccuracyM);
  const distance = t('scene.distanceAway', {
    distance: formatDistance(distanceM, accuracyM),
    accuracy: formatAccuracy(accuracyM),
  });
  return (
    <View
      accessible
      className="max-w-full flex-row items-center gap-3 rounded-[32px] bg-overlay p-2 pr-6"
    >
      <View
        className="h-12 w-12 items-center justify-center rounded-full bg-background"
        style={{ transform: [{ rotate: `${angleDeg}deg` }] }}
      >
        <Icon name="arrow-up" size={30} color="primary-dark" />
      </View>
      <AssetSummary name={layer.name} distance={distance} />
    </View>
  );
}

interface NearestAssetArrowProps {
  tracker: LabelTracker;
  insets: ViewInsets;
}

/** Keeps an empty view from being read as an empty street. */
export function NearestAssetArrow({
  tracker,
  insets,
}: NearestAssetArrowProps): ReactElement | null {
  const asset = useStore(tracker.store, (state) => state.offscreenAsset);
  const angleDeg = useStore(tracker.store, (state) => state.arrowAngleDeg);
  if (!asset) return null;
  return (
    <View className="absolute items-center justify-end pb-3" style={insets}>
      <ArrowCard asset={asset} angleDeg={angleDeg} />
    </View>
  );
}
