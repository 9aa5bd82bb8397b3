import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useHasLargeText } from '@/hooks/useFontScale';

import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { LiveText } from './LiveText';
import { Text } from './Text';
import { TONES, type Tone } from './tones';
import { Touchable } from './Touchable';

interface BannerAction {
  label: string;
  onPress(): void;
}

export interface BannerProps {
  message: string;
  icon?: IconName;
  tone?: Tone;
  action?: BannerAction;
  /** A cross after `action`. Its label is for screen readers. */
  closeAction?: BannerAction;
  /** Square corners, for a banner that spans the screen under the header. */
  isFullWidth?: boolean;
}

export function Banner({
  message,
  icon = 'warning-outline',
  tone = 'warning',
  action,
  closeAction,
  isFullWidth = false,
}: BannerProps): ReactElement {
  const { backgroundClass, color } = TONES[tone];
  const shapeClass = isFullWidth ? 'px-4 py-1' : 'rounded-control px-3';
  const isStacked = useHasLargeText();
  return (
    <View
      className={`${isStacked ? '' : 'flex-row items-center gap-1'} ${shapeClass} ${backgroundClass}`}
    >
      <View className={`flex-row items-center gap-2 ${isStacked ? '' : 'flex-1'}`}>
        <Icon name={icon} size={20} color={color} />
        <LiveText variant="captionBold" color={color} className="flex-1 py-1.5">
          {message}
        </LiveText>
      </View>
      {action && (
        <View className="flex-row items-center justify-end">
          <Touchable
            onPress={() => action.onPress()}
            className="min-h-14 min-w-14 items-center justify-center px-1"
          >
            <Text variant="bodyBold" color={color} className="underline">
              {action.label}
            </Text>
          </Touchable>
          {closeAction && (
            <IconButton
              icon="close"
              color={color}
              className="-ml-1 -mr-3 min-h-14 min-w-14"
              {...closeAction}
            />
          )}
        </View>
      )}
    </View>
  );
}
