import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { NearbyAssetRow } from '@/components/feature/NearbyAssetRow';
import { Chip } from '@/components/ui/Chip';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { LayerData, LayerFeature } from '@/domain/layers/layerData';
import { getFeatureKey } from '@/domain/measurement/assetRef';
import { filterLayersByType, listMissingLayerNames } from '@/domain/measurement/layerFilters';
import { findNearestFeatures } from '@/domain/measurement/nearestFeatures';
import { findNearestPoint } from '@/domain/measurement/nearestPoint';
import { GEOMETRY_TYPES_BY_TOOL, type AssetTool } from '@/domain/measurement/toolAssets';
import { useObservation } from '@/hooks/useObservation';
import { useCoarsePosition } from '@/hooks/usePosition';

import { StatusCard } from './StatusCard';
import { Footnote, MissingLayersBanner, NoPositionCard } from './ToolNotices';

const MAX_ASSET_COUNT = 12;
/** The order changes only after this much movement, so that rows stay still under a finger. */
const REORDER_STEP_M = 3;

interface AssetListProps {
  tool: AssetTool;
  layers: readonly LayerData[];
  onSelect(asset: LayerFeature): void;
}

function AssetList({ tool, layers, onSelect }: AssetListProps): ReactElement {
  const { t } = useTranslation();
  const viewpoint = useObservation()?.viewpoint;
  const coarsePosition = useCoarsePosition(REORDER_STEP_M);
  const assets = useMemo(
    () => (coarsePosition ? findNearestFeatures(layers, coarsePosition, MAX_ASSET_COUNT) : []),
    [layers, coarsePosition],
  );

  if (!viewpoint) return <NoPositionCard />;
  if (assets.length === 0) {
    const title = t(tool === 'boundary' ? 'tools.picker.noAreas' : 'tools.picker.noAssets');
    return (
      <StatusCard icon="search-outline" title={title} message={t('tools.picker.emptyMessage')} />
    );
  }
  return (
    <>
      <View>
        {assets.map(({ layer, feature }) => (
          <NearbyAssetRow
            key={getFeatureKey({ layer, feature })}
            asset={{
              layer,
              feature,
              nearestPoint: findNearestPoint(feature.geometry, viewpoint.position),
            }}
            positionAccuracyM={viewpoint.accuracyM}
            onPress={() => onSelect({ layer, feature })}
          />
        ))}
      </View>
      <Footnote>{t('tools.picker.hint')}</Footnote>
    </>
  );
}

/** Offers the nearest assets that suit `tool`, from all layers or from one. */
export function AssetPickerSheet({
  tool,
  layers,
  onSelect,
  onClose,
}: AssetListProps & { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const [layerId, setLayerId] = useState<string | null>(null);
  const suitableLayers = useMemo(
    () => filterLayersByType(layers, GEOMETRY_TYPES_BY_TOOL[tool]),
    [layers, tool],
  );
  const listedLayers = useMemo(
    () => suitableLayers.filter(({ layer }) => layerId === null || layer.id === layerId),
    [suitableLayers, layerId],
  );
  const filterLayers = suitableLayers.filter(
    ({ layer, features }) => features.length > 0 || layer.id === layerId,
  );
  const filters = [
    { id: null, name: t('tools.picker.allLayers') },
    ...filterLayers.map(({ layer }) => layer),
  ];

  return (
    <Sheet title={t(`tools.names.${tool}`)} onClose={onClose}>
      <View>
        <Text color="text-muted">{t(`tools.picker.prompt.${tool}`)}</Text>
        {suitableLayers.length > 1 && filterLayers.length > 0 && (
          <ScrollView horizontal showsHorizontalScrollIndicator={false}>
            <View
              role="radiogroup"
              aria-label={t('tools.picker.layerFilter')}
              className="flex-row gap-x-2"
            >
              {filters.map(({ id, name }) => (
                <Chip
                  key={id ?? ''}
                  label={name}
                  isSelected={id === layerId}
                  onPress={() => setLayerId(id)}
                />
              ))}
            </View>
          </ScrollView>
        )}
      </View>
      <MissingLayersBanner layerNames={listMissingLayerNames(listedLayers)} />
      <AssetList tool={tool} layers={listedLayers} onSelect={onSelect} />
    </Sheet>
  );
}
