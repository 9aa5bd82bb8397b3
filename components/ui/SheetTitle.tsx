import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useHasLargeText } from '@/hooks/useFontScale';

import { IconButton } from './IconButton';
import { Text } from './Text';

export interface SheetTitleProps {
  /** A string is shown as the heading. */
  title: ReactNode;
  /** Shown after the title. */
  headerAction?: ReactNode;
  onClose(): void;
}

export function SheetTitle({ title, headerAction, onClose }: SheetTitleProps): ReactElement {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  return (
    <View className="flex-row items-start pl-[18px] pr-1.5">
      <View className="min-h-12 flex-1 flex-row flex-wrap content-center items-center gap-x-2">
        <View className={`max-w-full grow ${hasLargeText ? '' : 'basis-24'}`}>
          {typeof title === 'string' ? (
            <Text role="heading" variant={hasLargeText ? 'label' : 'title'}>
              {title}
            </Text>
          ) : (
            title
          )}
        </View>
        {headerAction}
      </View>
      <IconButton icon="close" label={t('common.close')} onPress={onClose} />
    </View>
  );
}
