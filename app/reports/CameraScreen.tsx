import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MapCamera } from '@/components/camera/MapCamera';
import { ReportCamera } from '@/components/camera/ReportCamera';
import { PermissionPrompt } from '@/components/permissions/PermissionPrompt';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen, ScreenBody } from '@/components/ui/Screen';
import { useDevice } from '@/hooks/useDevice';
import { useLastViewedWebMapId } from '@/hooks/useLayerData';

import type { StackScreenProps } from '../navigation/routes';

export function CameraScreen({ navigation, route }: StackScreenProps<'Camera'>): ReactElement {
  const { t } = useTranslation();
  const { hasCamera, isArSupported, permissions } = useDevice();
  const lastViewedWebMapId = useLastViewedWebMapId();
  const { webMapId = lastViewedWebMapId, reportId } = route.params;

  if (hasCamera && permissions.camera === 'granted') {
    return webMapId !== null && isArSupported ? (
      <MapCamera webMapId={webMapId} reportId={reportId} onClose={navigation.goBack} />
    ) : (
      <ReportCamera reportId={reportId} onClose={navigation.goBack} />
    );
  }
  return (
    <Screen title={t('reports.camera.title')} onBack={navigation.goBack}>
      <ScreenBody>
        {hasCamera ? (
          <PermissionPrompt name="camera" />
        ) : (
          <EmptyState
            icon="camera-outline"
            title={t('reports.camera.unavailableTitle')}
            message={t('reports.camera.unavailableMessage')}
          />
        )}
      </ScreenBody>
    </Screen>
  );
}
