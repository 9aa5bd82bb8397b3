import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { MissingLayersBanner } from '@/components/layers/MissingLayersBanner';
import { Chip } from '@/components/ui/Chip';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { LayerData } from '@/domain/layers/layerData';
import { filterLayersByType, listMissingLayerNames } from '@/domain/layers/layerFilters';
import { GEOMETRY_TYPES_BY_PURPOSE } from '@/domain/measurement/toolAssets';

import { NearbyAssetList, type NearbyAssetListProps } from './NearbyAssetList';

interface LayerFilterProps {
  layers: LayerData[];
  /** Null selects every layer. */
  layerId: string | null;
  onChange(layerId: string | null): void;
}

function LayerFilter({ layers, layerId, onChange }: LayerFilterProps): ReactElement | null {
  const { t } = useTranslation();
  const layerOptions = layers
    .filter(({ layer, features }) => features.length > 0 || layer.id === layerId)
    .map(({ layer }) => layer)
    .reverse();
  if (layerOptions.length < 2 && layerId === null) return null;
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} className="-mx-[18px]">
      <View
        role="radiogroup"
        aria-label={t('tools.picker.layerFilter')}
        className="flex-row gap-x-2 px-[18px]"
      >
        {[{ id: null, name: t('tools.picker.allLayers') }, ...layerOptions].map(({ id, name }) => (
          <Chip
            key={id ?? ''}
            label={name}
            isSelected={id === layerId}
            onPress={() => onChange(id)}
          />
        ))}
      </View>
    </ScrollView>
  );
}

/** Lists the nearest assets that suit `purpose`, from all layers or from one. */
export function NearbyAssetsSheet({
  purpose,
  layers,
  onSelect,
  onClose,
}: NearbyAssetListProps & { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const [layerId, setLayerId] = useState<string | null>(null);
  const suitableLayers = useMemo(
    () => filterLayersByType(layers, GEOMETRY_TYPES_BY_PURPOSE[purpose]),
    [layers, purpose],
  );
  const listedLayers = useMemo(
    () => suitableLayers.filter(({ layer }) => layerId === null || layer.id === layerId),
    [suitableLayers, layerId],
  );

  return (
    <Sheet title={t(`tools.names.${purpose}`)} onClose={onClose}>
      <View className="-my-1 gap-1">
        {purpose !== 'nearby' && (
          <Text color="text-muted">{t(`tools.picker.prompt.${purpose}`)}</Text>
        )}
        <LayerFilter layers={suitableLayers} layerId={layerId} onChange={setLayerId} />
      </View>
      <MissingLayersBanner layers={listedLayers} layerNames={listMissingLayerNames(listedLayers)} />
      <NearbyAssetList purpose={purpose} layers={listedLayers} onSelect={onSelect} />
    </Sheet>
  );
}
