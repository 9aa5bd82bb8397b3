import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

interface SheetHeadingProps {
  swatch: ReactNode;
  /** The small line above the title. */
  label: string;
  title: string;
}

/** The heading of a sheet about one asset or layer. */
export function SheetHeading({ swatch, label, title }: SheetHeadingProps): ReactElement {
  return (
    <View className="flex-row items-center gap-2.5 py-1">
      {swatch}
      <View className="flex-1">
        <Text variant="label" color="heading" numberOfLines={2}>
          {label}
        </Text>
        <Text role="heading" variant="heading" numberOfLines={2}>
          {title}
        </Text>
      </View>
    </View>
  );
}
