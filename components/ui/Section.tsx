import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Caption } from './Caption';
import { Text } from './Text';

interface SectionProps {
  title: string;
  /** Short text at the end of the title row, such as a count. */
  detail?: string;
  children?: ReactNode;
  className?: string;
}

export function Section({ title, detail, children, className = '' }: SectionProps): ReactElement {
  return (
    <View className={`gap-2.5 ${className}`}>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text role="heading" variant="label" color="heading">
          {title}
        </Text>
        {detail !== undefined && <Caption>{detail}</Caption>}
      </View>
      {children}
    </View>
  );
}
