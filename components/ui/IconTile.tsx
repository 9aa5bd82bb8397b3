import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useHasLargeText } from '@/hooks/useFontScale';

import { Icon, type IconName } from './Icon';
import { TONES, type Tone } from './tones';

/** Decorates a row, and gives its width to the row's text when that is large. */
export function IconTile({
  icon,
  tone = 'primary',
}: {
  icon: IconName;
  tone?: Tone;
}): ReactElement | null {
  if (useHasLargeText()) return null;
  const { backgroundClass, color } = TONES[tone];
  return (
    <View
      className={`h-[52px] w-[52px] items-center justify-center rounded-tile ${backgroundClass}`}
    >
      <Icon name={icon} size={26} color={color} />
    </View>
  );
}
