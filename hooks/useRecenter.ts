import { useTranslation } from 'react-i18next';

import type { ViewportStore } from '@/stores/viewportStore';

import { useAppScope } from './useAppScope';
import { useDevice } from './useDevice';
import { useFeedback } from './useFeedback';

/** Returns the action that centres the map on the user. It explains the permission before asking. */
export function useRecenter(store: ViewportStore): () => void {
  const { t } = useTranslation();
  const { services, positioning } = useAppScope();
  const { permissions, requestPermission } = useDevice();
  const { requestConfirmation, showError, showToast } = useFeedback();

  async function askForPermission(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('permissions.location.title'),
      message: t('map2d.locationReason'),
      confirmLabel: t('permissions.continue'),
    });
    if (isConfirmed) await requestPermission('location');
  }

  async function offerSettings(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('permissions.location.deniedTitle'),
      message: t('map2d.locationDenied'),
      confirmLabel: t('permissions.openSettings'),
    });
    if (isConfirmed) await services.permissions.openSettings();
  }

  return () => {
    const { position } = positioning.poseStore.getState();
    if (position) return store.getState().showPosition(position, 'following');

    store.setState({ mode: 'locating' });
    if (permissions.location === 'granted') {
      showToast({ message: t('map2d.waitingForPosition'), tone: 'warning' });
    } else if (permissions.location === 'undetermined') {
      askForPermission().catch(showError);
    } else {
      offerSettings().catch(showError);
    }
  };
}
