import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface OverlayButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  isBusy?: boolean;
  className?: string;
}

/** A control over the camera: an icon above its label, large enough for a gloved finger. */
export function OverlayButton({
  icon,
  label,
  onPress,
  isBusy = false,
  className = '',
}: OverlayButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      onPress={() => onPress()}
      className={`min-h-14 min-w-14 items-center justify-center gap-0.5 py-1.5 ${className}`}
    >
      <View className="h-7 justify-center">
        {isBusy ? (
          <Spinner color="on-overlay" />
        ) : (
          <Icon name={icon} size={26} color="on-overlay" />
        )}
      </View>
      <Text variant="captionBold" color="on-overlay" numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </Text>
    </Touchable>
  );
}
