import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './IconButton';

interface DarkScreenProps {
  /** Shown beside the back button. */
  header?: ReactNode;
  children?: ReactNode;
  isBackDisabled?: boolean;
  onBack(): void;
}

/** The frame of the camera and the photo viewer. */
export function DarkScreen({
  header,
  children,
  isBackDisabled,
  onBack,
}: DarkScreenProps): ReactElement {
  const { t } = useTranslation();
  const { top, right, bottom, left } = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-viewfinder"
      style={{ paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left }}
    >
      <StatusBar style="light" />
      <View className="flex-row items-center gap-3 px-3 py-2">
        <IconButton
          icon="arrow-back"
          label={t('common.back')}
          variant="overlay"
          isDisabled={isBackDisabled}
          onPress={onBack}
        />
        <View className="flex-1">{header}</View>
      </View>
      {children}
    </View>
  );
}
