import type { Spec } from '@/native/specs/NativeDevice'
import type { Permissions, PermissionStatus } from '@/services/Permissions'

export function createPermissions(
  nativeModule: Spec,
  openAppSettings: () => Promise<void>
): Permissions {
  let lastMicStatus: PermissionStatus | null = null
  let notificationRequest: Promise<unknown> = Promise.resolve()

  /** Without it, Android 13 hides the notification that holds Stop. The mic works either way. */
  async function requestNotificationPermission() {
    const status = await nativeModule.getPermission('notifications')
    if (status !== 'undetermined') return
    await nativeModule.requestPermission('notifications')
  }

  /** The mic can be granted in the dialog or in the system settings. */
  async function trackMicStatus(status: PermissionStatus) {
    const wasWithheld = lastMicStatus !== null && lastMicStatus !== 'granted'
    lastMicStatus = status
    if (wasWithheld && status === 'granted') {
      notificationRequest = Promise.allSettled([
        requestNotificationPermission(),
      ])
    }
    // The dialog pauses the activity, and the mic cannot start until it has resumed.
    await notificationRequest
    return status
  }

  return {
    getMicPermission: () =>
      nativeModule.getPermission('microphone').then(trackMicStatus),
    requestMicPermission() {
      lastMicStatus ??= 'undetermined'
      return nativeModule.requestPermission('microphone').then(trackMicStatus)
    },
    openAppSettings,
  }
}
