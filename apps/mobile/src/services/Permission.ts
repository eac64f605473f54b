export interface PermissionReading {
  granted: boolean;
  canAskAgain: boolean;
}

export interface NeedsPermission {
  readPermission: () => Promise<PermissionReading>;
  requestPermission: () => Promise<PermissionReading>;
}
