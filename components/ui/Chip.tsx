import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TONES } from './tones';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  /** When defined, the chip is a radio button with this state. */
  isSelected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
}

/** A pill whose 48 dp touch target also spaces wrapped rows: lay chips out with `gap-x-2` only. */
export function Chip({
  label,
  onPress,
  isSelected,
  icon,
  trailingIcon,
  accessibilityLabel = label,
}: ChipProps): ReactElement {
  const { backgroundClass, color } = TONES[isSelected ? 'primary' : 'neutral'];
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      className="min-h-12 min-w-12 max-w-full justify-center py-1"
    >
      <View
        className={`min-h-10 flex-row items-center justify-center gap-1.5 rounded-[20px] px-3.5 ${backgroundClass}`}
      >
        {icon && <Icon name={icon} size={18} color={color} />}
        <Text variant="captionBold" color={color} className="shrink">
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={18} color={color} />}
      </View>
    </Touchable>
  );
}
