export type PermissionStatus = 'undetermined' | 'granted' | 'denied'

export interface Permissions {
  getMicPermission(): Promise<PermissionStatus>
  requestMicPermission(): Promise<PermissionStatus>
  openAppSettings(): Promise<void>
}
