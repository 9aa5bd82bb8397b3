import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { IconButton } from '@/components/ui/IconButton';
import { PassThroughView } from '@/components/ui/PassThroughView';
import { SHADOWS } from '@/constants/theme';
import { useRecenter } from '@/hooks/useRecenter';
import type { ViewportStore } from '@/stores/viewportStore';

const ZOOM_STEP_FACTOR = 2;
/** In a shorter pane, a column of buttons would reach the search field and the banners. */
const MIN_COLUMN_PANE_HEIGHT_PX = 560;

interface MapControlsProps {
  store: ViewportStore;
  /** Keeps the buttons in a row along the bottom edge, however tall the pane is. */
  prefersRow?: boolean;
  /** Further buttons, shown between the zoom and recentre buttons. */
  children?: ReactNode;
}

export function MapControls({ store, prefersRow, children }: MapControlsProps): ReactElement {
  const { t } = useTranslation();
  const isFollowing = useStore(store, (state) => state.mode === 'following');
  const isPaneShort = useStore(store, (state) => state.size.heightPx < MIN_COLUMN_PANE_HEIGHT_PX);
  const isHorizontal = prefersRow || isPaneShort;
  const recenterMap = useRecenter(store);
  const { applyZoom } = store.getState();
  const directionClass = isHorizontal ? 'flex-row' : 'flex-col';
  return (
    <PassThroughView className={`gap-2 ${directionClass}`}>
      <View
        className={`items-center rounded-tile bg-surface ${directionClass}`}
        style={SHADOWS.floating}
      >
        <IconButton
          icon="add"
          label={t('map2d.zoomIn')}
          onPress={() => applyZoom(ZOOM_STEP_FACTOR)}
        />
        <View className={`bg-secondary ${isHorizontal ? 'h-8 w-px' : 'h-px w-8'}`} />
        <IconButton
          icon="remove"
          label={t('map2d.zoomOut')}
          onPress={() => applyZoom(1 / ZOOM_STEP_FACTOR)}
        />
      </View>
      {children}
      <IconButton
        variant="floating"
        icon={isFollowing ? 'navigate' : 'locate-outline'}
        color={isFollowing ? 'primary-dark' : 'on-secondary'}
        label={t(isFollowing ? 'map2d.following' : 'map2d.recenter')}
        onPress={recenterMap}
      />
    </PassThroughView>
  );
}
