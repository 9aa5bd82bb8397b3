import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CompletenessBadge } from '@/components/layers/CompletenessBadge';
import { PositionSummary } from '@/components/positioning/PositionSummary';
import { IconButton } from '@/components/ui/IconButton';
import { PassThroughView } from '@/components/ui/PassThroughView';
import type { LayerData } from '@/domain/layers/layerData';

interface ArStatusBarProps {
  layers: LayerData[];
  onBack(): void;
  onOpenLayers(): void;
}

export function ArStatusBar({ layers, onBack, onOpenLayers }: ArStatusBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <PassThroughView className="max-w-lg flex-row gap-1.5">
      <IconButton icon="arrow-back" label={t('common.back')} variant="overlay" onPress={onBack} />
      <View className="flex-1 flex-row items-center gap-1 rounded-tile bg-overlay pl-3 pr-2">
        <View className="flex-1">
          <PositionSummary />
        </View>
        <CompletenessBadge layers={layers} onPress={onOpenLayers} />
      </View>
    </PassThroughView>
  );
}
