import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

/** The base of every control: a button role, press feedback and a dimmed disabled state. */
export function Touchable({ className = '', disabled, ...props }: PressableProps): ReactElement {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      className={`active:opacity-60 ${disabled ? 'opacity-50' : ''} ${className}`}
      {...props}
    />
  );
}
