import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Text } from '@/components/ui/Text';
import { computeScaleBar } from '@/domain/viewport/scaleBar';
import { useFormatter } from '@/hooks/useSettings';
import type { ViewportStore } from '@/stores/viewportStore';

const MAX_WIDTH_PX = 88;

export function ScaleBar({ store }: { store: ViewportStore }): ReactElement {
  const { t } = useTranslation();
  const { units, formatNumber } = useFormatter();
  const metersPerPx = useStore(store, (state) => state.viewport.metersPerPx);
  const { length, unit, widthPx } = computeScaleBar(metersPerPx, MAX_WIDTH_PX, units);
  const label = `${formatNumber(length)} ${unit}`;
  return (
    <View
      accessible
      role="img"
      aria-label={t('map2d.scale', { length: label })}
      className="pointer-events-none rounded-lg bg-surface/90 px-2 pb-1.5"
    >
      <Text variant="mono">{label}</Text>
      <View className="h-1.5 border-x-2 border-b-2 border-text" style={{ width: widthPx }} />
    </View>
  );
}
