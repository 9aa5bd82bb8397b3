import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useHasLargeText } from '@/hooks/useFontScale';

import { Text } from './Text';

export interface SheetTitleProps {
  /** A string is shown as the heading. */
  title: ReactNode;
  /** Shown after the title. */
  headerAction?: ReactNode;
}

/** The first row of a sheet. Its right padding leaves room for the close button. */
export function SheetTitle({ title, headerAction }: SheetTitleProps): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <View className="pl-[18px] pr-[54px]">
      <View className="min-h-12 flex-row flex-wrap content-center items-center gap-x-2">
        <View className={`max-w-full grow ${hasLargeText ? '' : 'basis-24'}`}>
          {typeof title === 'string' ? (
            <Text role="heading" variant="title">
              {title}
            </Text>
          ) : (
            title
          )}
        </View>
        {headerAction}
      </View>
    </View>
  );
}
