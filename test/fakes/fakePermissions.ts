import type {
  PermissionName,
  PermissionService,
  PermissionStatus,
} from '@/services/permissions/permissionService';

export interface FakePermissions extends PermissionService {
  statuses: Record<PermissionName, PermissionStatus>;
  /** What the user chooses in a system prompt. */
  promptAnswer: PermissionStatus;
  openSettingsCount: number;
}

/** Every permission starts as granted. */
export function createFakePermissions(): FakePermissions {
  const permissions: FakePermissions = {
    statuses: { camera: 'granted', location: 'granted', bluetooth: 'granted' },
    promptAnswer: 'granted',
    openSettingsCount: 0,
    getStatus: async (name) => permissions.statuses[name],
    async requestPermission(name) {
      const { statuses, promptAnswer } = permissions;
      if (statuses[name] === 'undetermined') statuses[name] = promptAnswer;
      return statuses[name];
    },
    openSettings: async () => void permissions.openSettingsCount++,
  };
  return permissions;
}
