import { useTranslation } from 'react-i18next';

import type { PermissionName } from '@/services/permissions/permissionService';

import { useServices } from './useAppScope';
import { useDevice } from './useDevice';
import { useFeedback } from './useFeedback';

interface PermissionAction {
  label: string;
  onPress(): void;
}

/** Requests the permission while the system can still ask for it, and else opens the settings. */
export function usePermissionAction(name: PermissionName): PermissionAction {
  const { t } = useTranslation();
  const services = useServices();
  const { permissions, requestPermission } = useDevice();
  const { showError } = useFeedback();

  if (permissions[name] === 'undetermined') {
    return {
      label: t('permissions.continue'),
      onPress: () => void requestPermission(name).catch(showError),
    };
  }
  return {
    label: t('permissions.openSettings'),
    onPress: () => void services.permissions.openSettings().catch(showError),
  };
}
