import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LayerSwatch } from '@/components/symbology/LayerSwatch';
import { Button } from '@/components/ui/Button';
import { LengthField } from '@/components/ui/LengthField';
import { Sheet } from '@/components/ui/Sheet';
import { SheetHeading } from '@/components/ui/SheetHeading';
import type { LayerOverrides, MapLayer } from '@/domain/layers/mapLayer';
import type { NumberRange } from '@/domain/math/numberRange';
import { useUpdateLayer } from '@/hooks/useWebMap';

import { DepthSections } from './DepthSections';

const RECORD_ACCURACY_RANGE_M: NumberRange = { min: 0.01, max: 30 };

/** Changes apply at once. Areas lie on the ground, so they have no depth settings. */
export function LayerSettingsSheet({
  layer,
  onClose,
}: {
  layer: MapLayer;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const updateLayer = useUpdateLayer(layer.webMapId);
  const changeSettings = (changes: LayerOverrides): void => updateLayer(layer.id, changes);

  return (
    <Sheet
      isModal
      title={
        <SheetHeading
          swatch={<LayerSwatch layer={layer} />}
          label={t('layerSettings.title')}
          title={layer.name}
        />
      }
      onClose={onClose}
      maxHeightRatio={0.86}
      footer={<Button label={t('common.done')} onPress={onClose} className="flex-1" />}
    >
      <View key={layer.id} className="gap-6 pt-1">
        {layer.geometryType !== 'polygon' && (
          <DepthSections layer={layer} onChange={changeSettings} />
        )}
        <LengthField
          label={t('layerSettings.recordAccuracy.label')}
          hint={t('layerSettings.recordAccuracy.hint')}
          valueM={layer.recordAccuracyM}
          rangeM={RECORD_ACCURACY_RANGE_M}
          onChange={(recordAccuracyM) => changeSettings({ recordAccuracyM })}
        />
      </View>
    </Sheet>
  );
}
