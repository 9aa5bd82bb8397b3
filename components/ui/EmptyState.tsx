import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useHasLargeText } from '@/hooks/useFontScale';

import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  action?: ButtonProps;
  children?: ReactNode;
}

/** An empty, error or permission state: what happened and what to do next. */
export function EmptyState({
  icon,
  title,
  message,
  action,
  children,
}: EmptyStateProps): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <View
      className={`w-full grow items-center justify-center gap-3 self-center ${hasLargeText ? 'max-w-xl' : 'max-w-md p-4'}`}
    >
      <View
        className={`items-center justify-center bg-panel ${hasLargeText ? 'h-14 w-14 rounded-tile' : 'mb-2 h-28 w-28 rounded-[38px]'}`}
      >
        <Icon name={icon} size={hasLargeText ? 30 : 52} color="heading" />
      </View>
      <Text role="heading" variant="title" className="text-center">
        {title}
      </Text>
      <Text color="text-muted" className="text-center">
        {message}
      </Text>
      {action && <Button variant="secondary" className="mt-1 min-w-44" {...action} />}
      {children}
    </View>
  );
}
