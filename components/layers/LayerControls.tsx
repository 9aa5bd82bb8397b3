import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LayerLegend } from '@/components/symbology/LayerLegend';
import { LayerSwatch } from '@/components/symbology/LayerSwatch';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Switch } from '@/components/ui/Switch';
import { Text } from '@/components/ui/Text';
import type { MapLayer } from '@/domain/layers/mapLayer';
import { useFormatter } from '@/hooks/useSettings';
import { useUpdateLayer } from '@/hooks/useWebMap';

import { describeLayer } from './describeLayer';
import { OpacitySlider } from './OpacitySlider';

interface LayerControlsProps {
  layer: MapLayer;
  /** Shown under the layer's name. */
  status?: ReactNode;
  onOpenSettings?(): void;
}

/** One layer's name, visibility, opacity and legend, for Map Detail and the Layers sheet. */
export function LayerControls({ layer, status, onOpenSettings }: LayerControlsProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const updateLayer = useUpdateLayer(layer.webMapId);
  const [isLegendOpen, setIsLegendOpen] = useState(false);
  const { name, renderer } = layer;
  const isAvailable = layer.status === 'available';
  // The swatch is the whole legend of a layer with one symbol.
  const hasLegend = renderer.type !== 'simple' || renderer.visualVariables.length > 0;

  return (
    <View>
      {layer.groupNames.length > 0 && (
        <Text variant="caption" color="heading">
          {layer.groupNames.join(' › ')}
        </Text>
      )}
      <ListRow
        title={name}
        subtitle={describeLayer(layer, formatter)}
        leading={
          isAvailable ? <LayerSwatch layer={layer} /> : <Icon name="layers-outline" size={32} />
        }
        trailing={
          isAvailable && (
            <Switch
              label={t('layers.show', { name })}
              isOn={layer.visible}
              onChange={(visible) => updateLayer(layer.id, { visible })}
            />
          )
        }
      />
      {status}
      {isAvailable && layer.visible && (
        <>
          <OpacitySlider layer={layer} onChange={(opacity) => updateLayer(layer.id, { opacity })} />
          <View className="flex-row flex-wrap gap-x-2">
            {hasLegend && (
              <Chip
                label={t('layers.legend')}
                accessibilityLabel={t('layers.legendOf', { name })}
                trailingIcon={isLegendOpen ? 'chevron-up' : 'chevron-down'}
                onPress={() => setIsLegendOpen(!isLegendOpen)}
              />
            )}
            {onOpenSettings && (
              <Chip
                label={t('layers.settings')}
                accessibilityLabel={t('layers.settingsOf', { name })}
                icon="options-outline"
                onPress={onOpenSettings}
              />
            )}
          </View>
          {isLegendOpen && <LayerLegend layer={layer} />}
        </>
      )}
    </View>
  );
}
