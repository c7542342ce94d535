export type PermissionKind = 'microphone' | 'camera';

/** `blocked` means that only the system settings can change the status. */
export type PermissionStatus = 'granted' | 'requestable' | 'blocked';

export interface Permissions {
  /** Never prompts. Android reports a blocked permission as `requestable` here. */
  check(kind: PermissionKind): Promise<PermissionStatus>;
  request(kind: PermissionKind): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}
