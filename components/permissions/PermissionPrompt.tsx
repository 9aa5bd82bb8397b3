import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { useDevice } from '@/hooks/useDevice';
import { usePermissionAction } from '@/hooks/usePermissionAction';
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
  const action = usePermissionAction(name);
  const canRequest = useDevice().permissions[name] === 'undetermined';

  return (
    <EmptyState
      icon={ICON_BY_PERMISSION[name]}
      title={t(`permissions.${name}.${canRequest ? 'title' : 'deniedTitle'}`)}
      message={t(`permissions.${name}.${canRequest ? 'reason' : 'deniedReason'}`)}
      action={{ ...action, variant: 'primary' }}
    >
      {children}
    </EmptyState>
  );
}
