import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import { COLORS } from '@/constants/theme';
import { usePositionValue } from '@/hooks/usePosition';

function FigureEightIllustration(): ReactElement {
  return (
    <Svg
      width={84}
      height={52}
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
      aria-hidden
    >
      <G stroke={COLORS.warning} strokeWidth={2.5}>
        <Path d="M42 26C30 6 4 6 4 26s26 20 38 0s38-20 38 0s-26 20-38 0" />
        <Path d="M16 6l6 5l-6 5M68 6l-6 5l6 5" />
      </G>
      <G transform="rotate(18 42 26)" stroke={COLORS['on-overlay']} strokeWidth={2}>
        <Rect x={33} y={10} width={18} height={32} rx={4} fill={COLORS.viewfinder} />
        <Path d="M40 37h4" />
      </G>
    </Svg>
  );
}

/** Renders nothing unless the heading accuracy has been poor for a few seconds. */
export function CalibrationPrompt(): ReactElement | null {
  const { t } = useTranslation();
  const needsCalibration = usePositionValue((status) => status.needsCalibration);
  if (!needsCalibration) return null;
  return (
    <View
      accessible
      aria-live="polite"
      className="flex-row items-center gap-3 rounded-control bg-overlay px-3 py-2"
    >
      <FigureEightIllustration />
      <View className="flex-1">
        <Text variant="bodyBold" color="warning">
          {t('positioning.calibration.title')}
        </Text>
        <Text variant="caption" color="on-overlay">
          {t('positioning.calibration.message')}
        </Text>
      </View>
    </View>
  );
}
