export type PermissionName = 'camera' | 'microphone' | 'contacts';

export interface Permissions {
  /** Resolves to whether `name` is granted, without a prompt. */
  check(name: PermissionName): Promise<boolean>;
  /** Prompts if the system still allows it, and resolves to whether `name` is granted. */
  request(name: PermissionName): Promise<boolean>;
  openSettings(): Promise<void>;
}
