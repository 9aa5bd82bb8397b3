import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { LiveText } from '@/components/ui/LiveText';
import { Text } from '@/components/ui/Text';
import { TONES, type Tone } from '@/components/ui/tones';
import { useHasLargeText } from '@/hooks/useFontScale';

export interface StatusAppearance {
  icon: IconName;
  tone?: Tone;
}

interface StatusCardProps extends StatusAppearance {
  title: string;
  message: string;
}

/** A tool's verdict, instruction or empty state, compact enough to leave the scene visible. */
export function StatusCard({
  icon,
  tone = 'neutral',
  title,
  message,
}: StatusCardProps): ReactElement {
  const { backgroundClass, color } = TONES[tone];
  const hasLargeText = useHasLargeText();
  const messageText = (
    <Text variant="caption" color={color}>
      {message}
    </Text>
  );
  return (
    <View accessible className={`rounded-card p-3 ${backgroundClass}`}>
      <View className="flex-row items-center gap-3">
        <Icon name={icon} size={32} color={color} />
        <View className="flex-1">
          <LiveText variant="heading" color={color}>
            {title}
          </LiveText>
          {!hasLargeText && messageText}
        </View>
      </View>
      {hasLargeText && messageText}
    </View>
  );
}
