import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Sheet } from '@/components/ui/Sheet';
import type { LayerData } from '@/domain/layers/layerData';
import { listMissingLayerNames } from '@/domain/layers/layerFilters';

import { LayerControls } from './LayerControls';
import { LayerStateRow } from './LayerStateRow';
import { MissingLayersBanner } from './MissingLayersBanner';

interface LayerRowProps {
  layerData: LayerData;
  /** Must keep its identity, or a change of one layer renders every row. */
  onRetryLayer(layerId: string): void;
}

interface LayersSheetProps extends Pick<LayerRowProps, 'onRetryLayer'> {
  layers: LayerData[];
  onClose(): void;
  /** Display options of the calling screen, shown after the layers. */
  children?: ReactNode;
}

const LayerRow = memo(function LayerRow({
  layerData: { layer, state },
  onRetryLayer,
}: LayerRowProps): ReactElement {
  return (
    <View className="mb-3 border-b border-secondary pb-2">
      <LayerControls
        layer={layer}
        status={
          <LayerStateRow
            layerName={layer.name}
            state={state}
            onRetry={() => onRetryLayer(layer.id)}
          />
        }
      />
    </View>
  );
});

export function LayersSheet({
  layers,
  onRetryLayer,
  onClose,
  children,
}: LayersSheetProps): ReactElement {
  const { t } = useTranslation();
  const layersFromTop = [...layers].reverse();
  const missingLayerNames = listMissingLayerNames(layersFromTop);
  const failedLayers = layers.filter(({ state }) => state.status === 'failed');
  const retryAction = {
    label: t('layers.retryAll'),
    onPress: () => failedLayers.forEach(({ layer }) => onRetryLayer(layer.id)),
  };
  return (
    <Sheet title={t('layers.title')} onClose={onClose} maxHeightRatio={0.56} hasList>
      <FlatList
        data={layersFromTop}
        keyExtractor={({ layer }) => layer.id}
        renderItem={({ item }) => <LayerRow layerData={item} onRetryLayer={onRetryLayer} />}
        ListHeaderComponent={
          missingLayerNames.length > 0 ? (
            <View className="mb-3">
              <MissingLayersBanner
                isSummary
                layerNames={missingLayerNames}
                action={failedLayers.length > 0 ? retryAction : undefined}
              />
            </View>
          ) : null
        }
        ListEmptyComponent={
          <View className="mb-3">
            <Banner message={t('layers.none')} />
          </View>
        }
        ListFooterComponent={children ? <View className="mb-3 gap-3">{children}</View> : null}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        style={{ flexGrow: 0 }}
        contentContainerStyle={{ paddingHorizontal: 18, paddingTop: 4 }}
      />
    </Sheet>
  );
}
