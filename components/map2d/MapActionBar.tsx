import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SHADOWS } from '@/constants/theme';
import { useDevice } from '@/hooks/useDevice';

interface MapActionBarProps {
  isSplit: boolean;
  /** The width that a side panel covers. */
  rightInsetPx: number;
  onSplitChange(isSplit: boolean): void;
  onOpenTools(): void;
  onOpenAr(): void;
  /** The height grows with the text size, and includes the home bar. */
  onHeightChange(heightPx: number): void;
}

export function MapActionBar({
  isSplit,
  rightInsetPx,
  onSplitChange,
  onOpenTools,
  onOpenAr,
  onHeightChange,
}: MapActionBarProps): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const { isArSupported } = useDevice();
  return (
    <BottomBar
      className="absolute inset-x-3 bottom-0 flex-row items-end gap-2"
      style={{ paddingBottom: bottom + 12, marginRight: rightInsetPx }}
      onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
    >
      <View className="mr-auto max-w-xs flex-1 rounded-control" style={SHADOWS.floating}>
        <SegmentedControl
          label={t('map2d.layout.label')}
          options={[
            { value: false, label: t('map2d.layout.plan') },
            { value: true, label: t('map2d.layout.split') },
          ]}
          value={isSplit}
          onChange={onSplitChange}
          className="min-h-14"
        />
      </View>
      <IconButton
        variant="floating"
        icon="construct-outline"
        label={t('tools.title')}
        onPress={onOpenTools}
      />
      {isArSupported && (
        <Button
          icon="scan-outline"
          label={t('map2d.ar')}
          accessibilityLabel={t('map2d.switchToAr')}
          onPress={onOpenAr}
        />
      )}
    </BottomBar>
  );
}
