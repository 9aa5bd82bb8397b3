import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MAX_ITEM_COUNTS } from '@/domain/reports/reportLimits';

interface OverlayToggleProps {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

interface CameraControlsProps {
  isLandscape: boolean;
  photoCount: number;
  isCapturing: boolean;
  /** Null when there is no map to draw. */
  overlayToggle: OverlayToggleProps | null;
  onShutterPress(): void;
}

function OverlayToggle({ isOn, onChange }: OverlayToggleProps): ReactElement {
  const { t } = useTranslation();
  const color = isOn ? 'warning' : 'on-overlay';
  return (
    <Touchable
      role="switch"
      aria-label={t('reports.camera.overlay')}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      className="min-h-14 items-center justify-center gap-0.5"
    >
      <Icon name={isOn ? 'layers' : 'layers-outline'} size={26} color={color} />
      <Text variant="captionBold" color={color} className="text-center">
        {t(isOn ? 'reports.camera.overlayOn' : 'reports.camera.overlayOff')}
      </Text>
    </Touchable>
  );
}

export function CameraControls({
  isLandscape,
  photoCount,
  isCapturing,
  overlayToggle,
  onShutterPress,
}: CameraControlsProps): ReactElement {
  const { t } = useTranslation();
  const maxPhotoCount = MAX_ITEM_COUNTS.photo;
  return (
    <View className={`items-center justify-evenly ${isLandscape ? 'px-3' : 'flex-row py-4'}`}>
      <View className="w-28">{overlayToggle && <OverlayToggle {...overlayToggle} />}</View>
      <Touchable
        aria-label={t('reports.camera.shutter')}
        aria-busy={isCapturing}
        disabled={isCapturing || photoCount >= maxPhotoCount}
        onPress={() => onShutterPress()}
        className="h-20 w-20 rounded-full border-4 border-on-overlay p-1"
      >
        <View className="flex-1 items-center justify-center rounded-full bg-on-overlay">
          {isCapturing && <Spinner />}
        </View>
      </Touchable>
      <View className="w-28 items-center gap-0.5">
        <Icon name="images-outline" size={26} color="on-overlay" />
        <Text variant="captionBold" color="on-overlay" className="text-center">
          {t('reports.camera.photoCount', { photoCount, maxPhotoCount })}
        </Text>
      </View>
    </View>
  );
}
