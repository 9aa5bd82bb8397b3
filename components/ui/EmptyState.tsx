import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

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
  return (
    <View className="w-full max-w-md grow items-center justify-center gap-3 self-center p-4">
      <View className="mb-2 h-28 w-28 items-center justify-center rounded-[38px] bg-panel">
        <Icon name={icon} size={52} color="heading" />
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
