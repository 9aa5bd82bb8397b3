import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useHasLargeText } from '@/hooks/useFontScale';

import { Text } from './Text';

interface SheetHeadingProps {
  swatch: ReactNode;
  /** The small line above the title. */
  label: string;
  title: string;
}

/** The heading of a sheet about one asset or layer. */
export function SheetHeading({ swatch, label, title }: SheetHeadingProps): ReactElement {
  // With large text the heading scrolls, so its length needs no limit.
  const numberOfLines = useHasLargeText() ? undefined : 2;
  return (
    <View className="flex-row items-center gap-2.5 py-1">
      {swatch}
      <View className="shrink">
        <Text variant="label" color="heading" numberOfLines={numberOfLines}>
          {label}
        </Text>
        <Text role="heading" variant="heading" numberOfLines={numberOfLines}>
          {title}
        </Text>
      </View>
    </View>
  );
}
