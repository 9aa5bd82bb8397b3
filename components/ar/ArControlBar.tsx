import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { OverlayButton } from '@/components/ui/OverlayButton';
import { Touchable } from '@/components/ui/Touchable';

interface ArControlBarProps {
  isRefreshing: boolean;
  onRefresh(): void;
  onOpenLayers(): void;
  onOpenCamera(): void;
  onOpenNudge(): void;
  onOpen2d(): void;
}

export function ArControlBar(props: ArControlBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="w-full max-w-lg flex-row items-center rounded-sheet bg-overlay px-1 py-2.5">
      <OverlayButton
        icon="refresh-outline"
        label={t('common.refresh')}
        isBusy={props.isRefreshing}
        onPress={props.onRefresh}
        className="flex-1"
      />
      <OverlayButton
        icon="layers-outline"
        label={t('layers.title')}
        onPress={props.onOpenLayers}
        className="flex-1"
      />
      <Touchable
        aria-label={t('reports.camera.title')}
        onPress={() => props.onOpenCamera()}
        className="mx-1 h-16 w-16 items-center justify-center rounded-full bg-background"
      >
        <Icon name="camera-outline" size={32} color="primary-dark" />
      </Touchable>
      <OverlayButton
        icon="move-outline"
        label={t('positioning.nudge.title')}
        onPress={props.onOpenNudge}
        className="flex-1"
      />
      <OverlayButton
        icon="map-outline"
        label={t('ar.map2d')}
        onPress={props.onOpen2d}
        className="flex-1"
      />
    </View>
  );
}
