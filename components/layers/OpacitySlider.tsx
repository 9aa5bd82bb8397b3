import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Caption } from '@/components/ui/Caption';
import { Slider } from '@/components/ui/Slider';
import { Text } from '@/components/ui/Text';
import type { MapLayer } from '@/domain/layers/mapLayer';
import { useHasLargeText } from '@/hooks/useFontScale';

const PERCENT_RANGE = { min: 0, max: 100 };
const PERCENT_STEP = 5;

interface OpacitySliderProps {
  layer: MapLayer;
  onChange(opacity: number): void;
}

export function OpacitySlider({ layer, onChange }: OpacitySliderProps): ReactElement {
  const { t } = useTranslation();
  const percent = Math.round(layer.opacity * 100);
  const valueText = t('layers.percent', { percent });
  const hasLargeText = useHasLargeText();
  const slider = (
    <Slider
      label={t('layers.opacityOf', { name: layer.name })}
      value={percent}
      valueText={valueText}
      range={PERCENT_RANGE}
      step={PERCENT_STEP}
      onChange={(nextPercent) => onChange(nextPercent / 100)}
    />
  );
  return (
    <View className="flex-1">
      <View className="flex-row items-center justify-between gap-1">
        <Caption>{t('layers.opacity')}</Caption>
        {!hasLargeText && slider}
        <Text variant="mono" className="min-w-10 text-right">
          {valueText}
        </Text>
      </View>
      {hasLargeText && slider}
    </View>
  );
}
