import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { LengthField } from '@/components/ui/LengthField';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Slider } from '@/components/ui/Slider';
import { SwitchRow } from '@/components/ui/Switch';
import { Text } from '@/components/ui/Text';
import {
  CAMERA_HEIGHT_RANGE_M,
  FIELD_OF_VIEW_ADJUSTMENT_RANGE_DEG,
} from '@/domain/settings/settings';
import { useFormatter, useSettings, useUpdateSettings } from '@/hooks/useSettings';

export function CameraSection({ onOpenGuide }: { onOpenGuide(): void }): ReactElement {
  const { t } = useTranslation();
  const { formatSignedAngle } = useFormatter();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const adjustmentDeg = settings.fieldOfViewAdjustmentDeg;
  const adjustmentText = formatSignedAngle(adjustmentDeg, 0);

  return (
    <Section title={t('settings.camera.title')}>
      <Card className="gap-3">
        <LengthField
          variant="setting"
          label={t('settings.camera.height')}
          hint={t('settings.camera.heightHint')}
          valueM={settings.cameraHeightM}
          rangeM={CAMERA_HEIGHT_RANGE_M}
          onChange={(cameraHeightM) => updateSettings({ cameraHeightM })}
        />
        <View>
          <ListRow
            title={t('settings.camera.fieldOfView')}
            subtitle={t('settings.camera.fieldOfViewHint')}
          />
          <View className="flex-row items-center gap-1">
            <Slider
              label={t('settings.camera.fieldOfView')}
              value={adjustmentDeg}
              valueText={adjustmentText}
              range={FIELD_OF_VIEW_ADJUSTMENT_RANGE_DEG}
              step={1}
              onChange={(fieldOfViewAdjustmentDeg) => updateSettings({ fieldOfViewAdjustmentDeg })}
            />
            <Text variant="monoBold" className="min-w-10 text-right">
              {adjustmentText}
            </Text>
          </View>
        </View>
        <SwitchRow
          label={t('settings.camera.photoOverlay')}
          hint={t('settings.camera.photoOverlayHint')}
          isOn={settings.isPhotoOverlayEnabled}
          onChange={(isPhotoOverlayEnabled) => updateSettings({ isPhotoOverlayEnabled })}
        />
        <ListRow
          leading={<Icon name="book-outline" color="heading" />}
          title={t('settings.camera.guide')}
          onPress={onOpenGuide}
          className="border-t border-secondary pt-2"
        />
      </Card>
    </Section>
  );
}
