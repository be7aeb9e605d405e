export type PermissionKind = 'camera' | 'location' | 'calendar';
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export type Permissions = {
  /** Never prompts. */
  getStatus: (kind: PermissionKind) => Promise<PermissionStatus>;
  /** Prompts when the system still allows it. */
  requestAccess: (kind: PermissionKind) => Promise<PermissionStatus>;
  openSettings: () => Promise<void>;
};
