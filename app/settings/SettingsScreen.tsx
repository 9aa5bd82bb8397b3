import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountSection } from '@/components/settings/AccountSection';
import { CameraSection } from '@/components/settings/CameraSection';
import { MeasurementSection } from '@/components/settings/MeasurementSection';
import { PrivacySection } from '@/components/settings/PrivacySection';
import { StorageSection } from '@/components/settings/StorageSection';
import { Caption } from '@/components/ui/Caption';
import { Columns } from '@/components/ui/Columns';
import { Screen, ScreenBody } from '@/components/ui/Screen';
import { useServices } from '@/hooks/useAppScope';

import type { TabScreenProps } from '../navigation/routes';

export function SettingsScreen({ navigation }: TabScreenProps): ReactElement {
  const { t } = useTranslation();
  const { appVersion } = useServices().system;
  return (
    <Screen title={t('common.tabs.Settings')}>
      <ScreenBody isWide>
        <Columns
          first={
            <>
              <AccountSection />
              <MeasurementSection />
              <StorageSection />
            </>
          }
          second={
            <>
              <CameraSection onOpenGuide={() => navigation.navigate('ArGuide')} />
              <PrivacySection />
            </>
          }
        />
        <Caption className="text-center">{t('settings.version', { version: appVersion })}</Caption>
      </ScreenBody>
    </Screen>
  );
}
