export type PermissionName = 'camera' | 'location' | 'bluetooth';

/** `approximate` is location access without precise positions. */
export type PermissionStatus = 'undetermined' | 'granted' | 'approximate' | 'denied';

export interface PermissionService {
  /** Never shows a system prompt. */
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}
