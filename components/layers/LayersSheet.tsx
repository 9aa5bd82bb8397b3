import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Sheet } from '@/components/ui/Sheet';
import type { LayerData } from '@/domain/layers/layerData';
import { listMissingLayerNames } from '@/domain/layers/layerFilters';

import { LayerControls } from './LayerControls';
import { LayerStateRow } from './LayerStateRow';
import { MissingLayersBanner } from './MissingLayersBanner';

interface LayersSheetProps {
  layers: LayerData[];
  onRetryLayer(layerId: string): void;
  onClose(): void;
  /** Display options of the calling screen, shown after the layers. */
  children?: ReactNode;
}

export function LayersSheet({
  layers,
  onRetryLayer,
  onClose,
  children,
}: LayersSheetProps): ReactElement {
  const { t } = useTranslation();
  const layersFromTop = [...layers].reverse();
  return (
    <Sheet title={t('layers.title')} onClose={onClose} maxHeightRatio={0.56}>
      {layers.length === 0 && <Banner message={t('layers.none')} />}
      <MissingLayersBanner layerNames={listMissingLayerNames(layersFromTop)} />
      {layersFromTop.map(({ layer, state }) => (
        <View key={layer.id} className="border-b border-secondary pb-2">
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
      ))}
      {children}
    </Sheet>
  );
}
