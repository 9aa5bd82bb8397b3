import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { createWarning, type Notice } from '@/components/notices/notice';
import { LiveText } from '@/components/ui/LiveText';
import { Text } from '@/components/ui/Text';
import { COLORS } from '@/constants/theme';
import { useHasLargeTextOnPhone } from '@/hooks/useFontScale';
import { usePositionValue } from '@/hooks/usePosition';

function FigureEightIllustration(): ReactElement {
  return (
    <Svg
      width={56}
      height={68}
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
      aria-hidden
    >
      <G stroke={COLORS.warning} strokeWidth={2.5}>
        <Path d="M22 34C2 22 4 6 22 6s20 16 0 28s-18 30 0 30s20-18 0-30" />
        <Path d="M20 2l5 4l-5 4" />
      </G>
      <G transform="rotate(18 41 52)" stroke={COLORS['on-overlay']} strokeWidth={2}>
        <Rect x={34} y={40} width={14} height={24} rx={3} fill={COLORS.viewfinder} />
        <Path d="M40 60h2" />
      </G>
    </Svg>
  );
}

function CalibrationPrompt(): ReactElement {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeTextOnPhone();
  return (
    <View accessible className="flex-row items-center gap-1 rounded-control bg-overlay px-2.5 py-2">
      {!hasLargeText && <FigureEightIllustration />}
      <View className="flex-1">
        <Text variant="bodyBold" color="warning">
          {t('positioning.calibration.title')}
        </Text>
        <LiveText variant="caption" color="on-overlay">
          {t('positioning.calibration.message')}
        </LiveText>
      </View>
    </View>
  );
}

/** Prompts once the heading accuracy has been poor for a few seconds. */
export function useCalibrationNotices(): Notice[] {
  const { t } = useTranslation();
  if (!usePositionValue((status) => status.needsCalibration)) return [];
  const warning = createWarning(t('positioning.calibration.title'), 'compass-outline');
  return [{ ...warning, content: <CalibrationPrompt /> }];
}
