import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { useServices } from '@/hooks/useAppScope';
import { useDevice } from '@/hooks/useDevice';
import { useFeedback } from '@/hooks/useFeedback';
import type { PermissionName } from '@/services/permissions/permissionService';

const ICON_BY_PERMISSION = {
  camera: 'camera-outline',
  location: 'locate-outline',
  bluetooth: 'bluetooth-outline',
} as const;

interface PermissionPromptProps {
  name: PermissionName;
  children?: ReactNode;
}

/** Explains a permission before the system asks for it, and offers the settings once it is denied. */
export function PermissionPrompt({ name, children }: PermissionPromptProps): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const { permissions, requestPermission } = useDevice();
  const { showError } = useFeedback();

  const { title, message, label, runAction } =
    permissions[name] === 'undetermined'
      ? {
          title: t(`permissions.${name}.title`),
          message: t(`permissions.${name}.reason`),
          label: t('permissions.continue'),
          runAction: () => requestPermission(name),
        }
      : {
          title: t(`permissions.${name}.deniedTitle`),
          message: t(`permissions.${name}.deniedReason`),
          label: t('permissions.openSettings'),
          runAction: () => services.permissions.openSettings(),
        };

  return (
    <EmptyState
      icon={ICON_BY_PERMISSION[name]}
      title={title}
      message={message}
      action={{ label, variant: 'primary', onPress: () => void runAction().catch(showError) }}
    >
      {children}
    </EmptyState>
  );
}
