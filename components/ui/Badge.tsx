import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TONES, type Tone } from './tones';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  className?: string;
}

export function Badge({ label, tone = 'neutral', icon, className = '' }: BadgeProps): ReactElement {
  const { backgroundClass, color } = TONES[tone];
  return (
    <View
      className={`max-w-full flex-row items-center gap-1 rounded-control px-2.5 py-0.5 ${backgroundClass} ${className}`}
    >
      {icon && <Icon name={icon} size={15} color={color} />}
      <Text variant="captionBold" color={color} className="shrink">
        {label}
      </Text>
    </View>
  );
}
