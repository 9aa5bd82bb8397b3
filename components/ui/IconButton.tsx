import type { ReactElement } from 'react';

import { SHADOWS, type ColorToken } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANT_CLASSES = {
  plain: 'h-12 w-12',
  floating: 'h-14 w-14 rounded-tile bg-surface',
  overlay: 'h-14 w-14 rounded-tile bg-overlay',
};

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANT_CLASSES;
  color?: ColorToken;
  isDisabled?: boolean;
  className?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = variant === 'overlay' ? 'on-overlay' : 'on-secondary',
  isDisabled,
  className = '',
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`items-center justify-center ${VARIANT_CLASSES[variant]} ${className}`}
      style={variant === 'floating' ? SHADOWS.floating : undefined}
    >
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}
