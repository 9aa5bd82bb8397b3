import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useIsTablet } from '@/hooks/useDevice';

/** Two groups of content: side by side on a tablet, one above the other on a phone. */
export function Columns({ first, second }: { first: ReactNode; second: ReactNode }): ReactElement {
  const isTablet = useIsTablet();
  const columnClass = isTablet ? 'flex-1 gap-4' : 'gap-4';
  return (
    <View className={isTablet ? 'flex-row items-start gap-6' : 'gap-4'}>
      <View className={columnClass}>{first}</View>
      <View className={columnClass}>{second}</View>
    </View>
  );
}
