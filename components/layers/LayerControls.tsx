import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LayerLegend } from '@/components/symbology/LayerLegend';
import { LayerSwatch } from '@/components/symbology/LayerSwatch';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Switch } from '@/components/ui/Switch';
import { Text } from '@/components/ui/Text';
import type { MapLayer } from '@/domain/layers/mapLayer';
import { useHasLargeText } from '@/hooks/useFontScale';
import { useFormatter } from '@/hooks/useSettings';
import { useUpdateLayer } from '@/hooks/useWebMap';
import { describeLayer } from '@/lib/layers/describeLayer';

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
  const { name } = layer;
  const isAvailable = layer.status === 'available';
  const hasLargeText = useHasLargeText();
  const subtitle = describeLayer(layer, formatter);
  const swatch = isAvailable ? (
    <LayerSwatch layer={layer} />
  ) : (
    <Icon name="layers-outline" size={32} />
  );
  const visibilitySwitch = isAvailable && (
    <Switch
      label={t('layers.show', { name })}
      isOn={layer.visible}
      onChange={(visible) => updateLayer(layer.id, { visible })}
    />
  );

  return (
    <View>
      {layer.groupNames.length > 0 && (
        <Text variant="caption" color="heading">
          {layer.groupNames.join(' › ')}
        </Text>
      )}
      {hasLargeText ? (
        <>
          <ListRow title={name} subtitle={subtitle} />
          {isAvailable && (
            <View className="flex-row items-center justify-between">
              {swatch}
              {visibilitySwitch}
            </View>
          )}
        </>
      ) : (
        <ListRow title={name} subtitle={subtitle} leading={swatch} trailing={visibilitySwitch} />
      )}
      {status}
      {isAvailable && layer.visible && (
        <>
          <View className="flex-row">
            <OpacitySlider
              layer={layer}
              onChange={(opacity) => updateLayer(layer.id, { opacity })}
            />
            {onOpenSettings && (
              <IconButton
                icon="options-outline"
                label={t('layers.settingsOf', { name })}
                color="heading"
                onPress={onOpenSettings}
                className="ml-1"
              />
            )}
          </View>
          <LayerLegend layer={layer} />
        </>
      )}
    </View>
  );
}
