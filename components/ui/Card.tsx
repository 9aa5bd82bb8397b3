import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { SHADOWS } from '@/constants/theme';

import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  className?: string;
  /** Makes the whole card one button. */
  onPress?(): void;
}

export function Card({ children, className = '', onPress }: CardProps): ReactElement {
  const props = { className: `rounded-card bg-surface p-3.5 ${className}`, style: SHADOWS.card };
  if (!onPress) return <View {...props}>{children}</View>;
  return (
    <Touchable {...props} onPress={() => onPress()}>
      {children}
    </Touchable>
  );
}
