import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Section } from '@/components/ui/Section';
import { useBottomInsetPx } from '@/components/ui/useBottomInsetPx';
import type { MapLayer } from '@/domain/layers/mapLayer';
import { useHasLargeText } from '@/hooks/useFontScale';

import { LayerControls } from './LayerControls';
import { LayerStateRow } from './LayerStateRow';
import { LayerStatusBadge } from './LayerStatusBadge';

const COLUMN_CLASS = 'w-full max-w-2xl self-center px-4';

/** Both must keep their identity, or a change of one layer renders every card. */
interface LayerActions {
  onOpenSettings(layerId: string): void;
  onRetry(): void;
}

interface LayerListProps extends LayerActions {
  layers: MapLayer[];
  /** Scrolls with the list, above its title. */
  header?: ReactNode;
}

const LayerCard = memo(function LayerCard({
  layer,
  onOpenSettings,
  onRetry,
}: LayerActions & { layer: MapLayer }): ReactElement {
  const indentClass = useHasLargeText() ? '' : 'ml-11';

  function renderStatus({ name, status }: MapLayer): ReactElement | null {
    if (status === 'available') return null;
    if (status !== 'failed') {
      return <LayerStatusBadge status={status} className={`mt-1 self-start ${indentClass}`} />;
    }
    return <LayerStateRow layerName={name} state={{ status, fetchedAt: null }} onRetry={onRetry} />;
  }

  return (
    <View className={`${COLUMN_CLASS} pt-2.5`}>
      <Card>
        <LayerControls
          layer={layer}
          status={renderStatus(layer)}
          onOpenSettings={() => onOpenSettings(layer.id)}
        />
      </Card>
    </View>
  );
});

/** The layer cards of Map Detail, with the topmost layer first. */
export function LayerList({ layers, header, ...actions }: LayerListProps): ReactElement {
  const { t } = useTranslation();
  const bottomInsetPx = useBottomInsetPx();
  return (
    <FlatList
      data={[...layers].reverse()}
      renderItem={({ item: layer }) => <LayerCard layer={layer} {...actions} />}
      ListHeaderComponent={
        <View className={`${COLUMN_CLASS} gap-4 pt-4`}>
          {header}
          {layers.length > 0 ? (
            <Section title={t('layers.title')} />
          ) : (
            <EmptyState
              icon="layers-outline"
              title={t('layers.noneTitle')}
              message={t('layers.none')}
            />
          )}
        </View>
      }
      windowSize={7}
      contentContainerStyle={{ paddingBottom: bottomInsetPx + 16 }}
    />
  );
}
