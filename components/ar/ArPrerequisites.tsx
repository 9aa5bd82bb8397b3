import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ArGuide } from '@/components/arGuide/ArGuide';
import { WebMapUnavailable } from '@/components/maps/WebMapUnavailable';
import { PermissionPrompt } from '@/components/permissions/PermissionPrompt';
import { Button } from '@/components/ui/Button';
import { Screen, ScreenBody } from '@/components/ui/Screen';
import { useIsDemo } from '@/hooks/useAccountScope';
import { useDevice } from '@/hooks/useDevice';
import { useSettings, useUpdateSettings } from '@/hooks/useSettings';
import { useWebMap } from '@/hooks/useWebMap';

interface ArPrerequisitesProps {
  webMapId: string;
  onBack(): void;
  children: ReactNode;
}

/** Shows the first-use guide, then any missing permission, and only then `children`. */
export function ArPrerequisites({ webMapId, onBack, children }: ArPrerequisitesProps): ReactNode {
  const { t } = useTranslation();
  const { permissions } = useDevice();
  const { hasSeenArGuide } = useSettings();
  const updateSettings = useUpdateSettings();
  const webMap = useWebMap(webMapId);
  const isDemo = useIsDemo();
  const [isGuideOpen, setIsGuideOpen] = useState(!hasSeenArGuide);
  const [isLocationSkipped, setIsLocationSkipped] = useState(false);

  function finishGuide(): void {
    setIsGuideOpen(false);
    void updateSettings({ hasSeenArGuide: true });
  }

  function renderMessage(message: ReactElement): ReactElement {
    return (
      <Screen title={t('ar.title')} onBack={onBack}>
        <ScreenBody>{message}</ScreenBody>
      </Screen>
    );
  }

  if (isGuideOpen) return <ArGuide onBack={onBack} onFinish={finishGuide} />;
  if (permissions.camera !== 'granted') return renderMessage(<PermissionPrompt name="camera" />);
  if (permissions.location !== 'granted' && !isLocationSkipped) {
    return renderMessage(
      <PermissionPrompt name="location">
        {isDemo && (
          <Button
            label={t('ar.continueWithoutLocation')}
            variant="text"
            onPress={() => setIsLocationSkipped(true)}
          />
        )}
      </PermissionPrompt>,
    );
  }
  if (webMap.status === 'error' || webMap.status === 'unavailableOffline') {
    return renderMessage(<WebMapUnavailable webMap={webMap} />);
  }
  return children;
}
