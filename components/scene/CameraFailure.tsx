import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import type { ViewInsets } from '@/scene/labels/labelLayout';

import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

interface CameraFailureProps {
  insets: ViewInsets;
  onRetry(): void;
}

export function CameraFailure({ insets, onRetry }: CameraFailureProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="absolute" style={insets}>
      <ScrollView contentContainerClassName="grow items-center justify-center gap-3 px-6">
        <Icon name="videocam-off-outline" size={52} color="on-overlay" />
        <Text role="heading" variant="title" color="on-overlay" className="text-center">
          {t('scene.cameraFailed.title')}
        </Text>
        <Text color="on-overlay" className="max-w-sm text-center">
          {t('scene.cameraFailed.message')}
        </Text>
        <Button
          variant="secondary"
          icon="refresh-outline"
          label={t('common.retry')}
          onPress={onRetry}
        />
      </ScrollView>
    </View>
  );
}
