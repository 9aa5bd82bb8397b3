import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useHasLargeTextOnPhone } from '@/hooks/useFontScale';

import { DemoBadge } from './DemoBadge';
import { IconButton } from './IconButton';
import { Logo } from './Logo';
import { Text } from './Text';

export interface ScreenHeaderProps {
  title: string;
  onBack?(): void;
}

export function ScreenHeader({ title, onBack }: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const hasLargeText = useHasLargeTextOnPhone();
  return (
    <View className="bg-header" style={{ paddingTop: insets.top }}>
      <View className="min-h-16 flex-row items-center gap-2 px-4 py-1">
        {onBack && (
          <IconButton
            icon="arrow-back"
            label={t('common.back')}
            color="text"
            onPress={onBack}
            className="-ml-3 -mr-2"
          />
        )}
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
          <Text
            role="heading"
            variant="title"
            numberOfLines={2}
            className={hasLargeText ? 'max-w-full grow' : 'flex-1'}
          >
            {title}
          </Text>
          <DemoBadge />
        </View>
        {!hasLargeText && <Logo size={42} />}
      </View>
    </View>
  );
}
