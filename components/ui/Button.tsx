import type { ReactElement } from 'react';

import { useHasLargeText } from '@/hooks/useFontScale';

import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { backgroundClass: 'bg-primary', color: 'on-primary' },
  secondary: { backgroundClass: 'bg-secondary', color: 'on-secondary' },
  danger: { backgroundClass: 'bg-danger', color: 'on-primary' },
  text: { backgroundClass: '', color: 'primary-dark' },
  dangerText: { backgroundClass: '', color: 'danger' },
} as const;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** Replaces `label` for screen readers, such as "Connect Rover 4F21" for "Connect". */
  accessibilityLabel?: string;
  isCompact?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  accessibilityLabel = label,
  isCompact = false,
  isDisabled = false,
  isBusy = false,
  className = '',
}: ButtonProps): ReactElement {
  const { backgroundClass, color } = VARIANTS[variant];
  const heightClass = isCompact ? 'min-h-12' : 'min-h-14';
  // A large label needs the whole width to keep its words whole.
  const hasLargeText = useHasLargeText();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 rounded-control ${hasLargeText ? 'px-2.5 py-1' : 'px-3.5 py-2'} ${heightClass} ${backgroundClass} ${className}`}
    >
      {isBusy && <Spinner color={color} />}
      {icon && !isBusy && !hasLargeText && <Icon name={icon} size={20} color={color} />}
      <Text variant="bodyBold" color={color} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}
