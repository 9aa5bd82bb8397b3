import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getFeatureKey, type LayerData, type LayerFeature } from '@/domain/layers/layerData';
import { findNearestFeatures } from '@/domain/layers/nearestFeatures';
import type { AssetListPurpose } from '@/domain/measurement/toolAssets';
import { useCoarsePosition, usePositionValue } from '@/hooks/usePosition';

import { Caption } from '../../ui/Caption';
import { NoPositionCard, NothingFoundCard } from '../ToolNotices';
import { NearbyAssetRow } from './NearbyAssetRow';

const MAX_ASSET_COUNT = 20;
/** The order changes only after this much movement, so that rows stay still under a finger. */
const REORDER_DISTANCE_M = 2;

export interface NearbyAssetListProps {
  purpose: AssetListPurpose;
  layers: readonly LayerData[];
  onSelect(asset: LayerFeature): void;
}

export function NearbyAssetList({ purpose, layers, onSelect }: NearbyAssetListProps): ReactElement {
  const { t } = useTranslation();
  const hasPosition = usePositionValue(({ position }) => position !== null);
  const coarsePosition = useCoarsePosition(REORDER_DISTANCE_M);
  const assets = useMemo(
    () => (coarsePosition ? findNearestFeatures(layers, coarsePosition, MAX_ASSET_COUNT) : []),
    [layers, coarsePosition],
  );

  if (!hasPosition) return <NoPositionCard />;
  if (assets.length === 0) {
    const title = t(purpose === 'boundary' ? 'tools.picker.noAreas' : 'tools.picker.noAssets');
    return (
      <NothingFoundCard layers={layers} title={title} message={t('tools.picker.emptyMessage')} />
    );
  }
  return (
    <>
      <View>
        {assets.map((asset) => (
          <NearbyAssetRow
            key={getFeatureKey(asset)}
            asset={asset}
            onPress={() => onSelect(asset)}
          />
        ))}
      </View>
      {assets.length === MAX_ASSET_COUNT && <Caption>{t('tools.picker.hint')}</Caption>}
    </>
  );
}
