import pLimit from 'p-limit'
import { createStore } from 'zustand'
import type { CoreContext } from '@/features/core/createCore'
import type { PermissionStatus } from '@/services/Permissions'

export async function createMicPermission({
  services: { permissions, appLifecycle },
  core,
}: CoreContext) {
  const store = createStore<{ status: PermissionStatus }>(() => ({
    status: 'undetermined',
  }))
  // Android denies a request that is made while the dialog of another is open.
  const enqueueRequest = pLimit(1)

  const reportPermissionError = (error: unknown) =>
    core.reportError('session', 'permission-failed', error)
  const applyStatus = (result: Promise<PermissionStatus>) =>
    result.then((status) => store.setState({ status }), reportPermissionError)

  appLifecycle.events.on('foregroundChanged', (isForeground) => {
    if (isForeground) void applyStatus(permissions.getMicPermission())
  })
  await applyStatus(permissions.getMicPermission())

  return {
    store,
    /** Asks the user if they have not decided yet. Resolves to whether the mic may be used. */
    requestPermission: () =>
      enqueueRequest(async () => {
        if (store.getState().status === 'undetermined') {
          await applyStatus(permissions.requestMicPermission())
        }
        return store.getState().status === 'granted'
      }),
    openAppSettings: () =>
      permissions.openAppSettings().catch(reportPermissionError),
  }
}
