import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LayerLegend } from '@/components/symbology/LayerLegend';
import { LayerSwatch } from '@/components/symbology/LayerSwatch';
import { SymbolSwatch } from '@/components/symbology/SymbolSwatch';
import { Button } from '@/components/ui/Button';
import { Caption } from '@/components/ui/Caption';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useIsDemo } from '@/hooks/useAccountScope';
import type { BasemapState } from '@/hooks/useBasemap';
import type { MapContent } from '@/hooks/useMapContent';
import { useSettings, useUpdateSettings } from '@/hooks/useSettings';

import { ANNOTATION_SYMBOL } from './highlights';

interface MapOptionsSheetProps {
  content: MapContent;
  onDownload(): void;
  onClose(): void;
}

function BasemapChoice({ status }: Pick<BasemapState, 'status'>): ReactElement {
  const { t } = useTranslation();
  const { basemapType } = useSettings();
  const updateSettings = useUpdateSettings();
  if (status !== 'available') {
    return <Caption>{t(`map2d.basemap.${status}`)}</Caption>;
  }
  return (
    <SegmentedControl
      label={t('map2d.basemap.title')}
      options={[
        { value: 'standard', label: t('map2d.basemap.standard') },
        { value: 'satellite', label: t('map2d.basemap.satellite') },
      ]}
      value={basemapType}
      onChange={(value) => void updateSettings({ basemapType: value })}
    />
  );
}

function Legend({ content }: { content: MapContent }): ReactElement {
  const { t } = useTranslation();
  const drawnLayers = content.layers.filter(
    ({ state }) => !['hidden', 'noAccess', 'unsupported'].includes(state.status),
  );
  return (
    <Section title={t('map2d.options.legend')}>
      {drawnLayers.length === 0 && <Text color="text-muted">{t('map2d.options.emptyLegend')}</Text>}
      {drawnLayers.reverse().map(({ layer }) => (
        <View key={layer.id} className="flex-row gap-3">
          <LayerSwatch layer={layer} />
          <View className="flex-1 pt-1">
            <Text>{layer.name}</Text>
            <LayerLegend layer={layer} />
          </View>
        </View>
      ))}
      {content.downloadedExtents.length > 0 && (
        <View className="flex-row items-center gap-3">
          <SymbolSwatch
            symbol={{ ...ANNOTATION_SYMBOL, sizePx: 1.5, dashStyle: 'dash' }}
            geometryType="polyline"
          />
          <Text className="flex-1">{t('map2d.options.downloadedArea')}</Text>
        </View>
      )}
    </Section>
  );
}

export function MapOptionsSheet({
  content,
  onDownload,
  onClose,
}: MapOptionsSheetProps): ReactElement {
  const { t } = useTranslation();
  const isDemo = useIsDemo();
  const refreshButton = (
    <Button
      variant="text"
      isCompact
      icon="refresh-outline"
      label={t('common.refresh')}
      isBusy={content.isRefreshing}
      onPress={content.refresh}
    />
  );
  const downloadButton = (
    <Button
      icon="cloud-download-outline"
      label={t('map2d.options.download')}
      onPress={onDownload}
      className="flex-1"
    />
  );
  return (
    <Sheet
      title={t('map2d.options.title')}
      onClose={onClose}
      headerAction={refreshButton}
      footer={!isDemo && downloadButton}
    >
      <BasemapChoice status={content.basemap.status} />
      <Legend content={content} />
    </Sheet>
  );
}
