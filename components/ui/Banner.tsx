import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { LiveText } from './LiveText';
import { Text } from './Text';
import { TONES, type Tone } from './tones';
import { Touchable } from './Touchable';

interface BannerProps {
  message: string;
  icon?: IconName;
  tone?: Tone;
  action?: { label: string; onPress(): void };
  /** Square corners, for a banner that spans the screen under the header. */
  isFullWidth?: boolean;
}

export function Banner({
  message,
  icon = 'warning-outline',
  tone = 'warning',
  action,
  isFullWidth = false,
}: BannerProps): ReactElement {
  const { backgroundClass, color } = TONES[tone];
  const shapeClass = isFullWidth ? 'px-4 py-1' : 'rounded-control px-3';
  return (
    <View
      className={`flex-row flex-wrap items-center justify-end gap-x-2 ${shapeClass} ${backgroundClass}`}
    >
      {/* With large text the action wraps below the message. */}
      <View className={`grow flex-row items-center gap-2 ${action ? 'basis-44' : 'shrink'}`}>
        <Icon name={icon} size={20} color={color} />
        <LiveText variant="captionBold" color={color} className="shrink grow py-1.5">
          {message}
        </LiveText>
      </View>
      {action && (
        <Touchable
          onPress={() => action.onPress()}
          className="min-h-14 min-w-14 items-center justify-center px-1"
        >
          <Text variant="bodyBold" color={color} className="underline">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
