import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CompletenessBadge } from '@/components/layers/CompletenessBadge';
import { PositionSummary } from '@/components/positioning/PositionSummary';
import { IconButton } from '@/components/ui/IconButton';
import { PassThroughView } from '@/components/ui/PassThroughView';
import type { LayerData } from '@/domain/layers/layerData';
import { useIsTablet } from '@/hooks/useDevice';
import { useHasLargeText } from '@/hooks/useFontScale';

interface ArStatusBarProps {
  layers: LayerData[];
  onBack(): void;
  onOpenLayers(): void;
}

export function ArStatusBar({ layers, onBack, onOpenLayers }: ArStatusBarProps): ReactElement {
  const { t } = useTranslation();
  const isTablet = useIsTablet();
  const hasLargeText = useHasLargeText();
  return (
    <PassThroughView className={`flex-row gap-1.5 ${hasLargeText ? 'max-w-2xl' : 'max-w-lg'}`}>
      <IconButton icon="arrow-back" label={t('common.back')} variant="overlay" onPress={onBack} />
      <View className="flex-1 flex-row items-center gap-1 rounded-tile bg-overlay pl-3 pr-2">
        <View className="flex-1">
          <PositionSummary />
        </View>
        <CompletenessBadge layers={layers} isNamed={isTablet} onPress={onOpenLayers} />
      </View>
    </PassThroughView>
  );
}
