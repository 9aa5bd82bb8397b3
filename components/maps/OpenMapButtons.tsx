import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Caption } from '@/components/ui/Caption';
import { useDevice } from '@/hooks/useDevice';

interface OpenMapButtonsProps {
  hasLayers: boolean;
  onOpenAr(): void;
  onOpen2d(): void;
}

export function OpenMapButtons({
  hasLayers,
  onOpenAr,
  onOpen2d,
}: OpenMapButtonsProps): ReactElement {
  const { t } = useTranslation();
  const { isArSupported } = useDevice();
  const canOpenAr = isArSupported && hasLayers;
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap gap-3">
        {canOpenAr && (
          <Button
            label={t('maps.openAr')}
            icon="scan-outline"
            onPress={onOpenAr}
            className="grow"
          />
        )}
        <Button
          label={t('maps.open2d')}
          icon="map-outline"
          variant={canOpenAr ? 'secondary' : 'primary'}
          onPress={onOpen2d}
          className="grow"
        />
      </View>
      {!isArSupported && <Caption>{t('maps.arUnsupported')}</Caption>}
    </View>
  );
}
