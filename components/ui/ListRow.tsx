import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Caption } from './Caption';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Defaults to a chevron when the row has `onPress`. */
  trailing?: ReactNode;
  onPress?(): void;
  className?: string;
}

export function ListRow({
  title,
  subtitle,
  leading,
  onPress,
  trailing = onPress && <Icon name="chevron-forward" size={20} color="heading" />,
  className = '',
}: ListRowProps): ReactElement {
  const rowClass = `min-h-12 flex-row items-center gap-3 ${className}`;
  const content = (
    <>
      {leading}
      <View className="flex-1">
        <Text variant="bodyBold">{title}</Text>
        {subtitle !== undefined && <Caption>{subtitle}</Caption>}
      </View>
      {trailing}
    </>
  );
  if (!onPress) return <View className={rowClass}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} className={rowClass}>
      {content}
    </Touchable>
  );
}
