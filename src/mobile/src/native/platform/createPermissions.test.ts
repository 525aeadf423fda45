import { setImmediate as flushPromises } from 'node:timers/promises'
import { expect, test } from 'vitest'
import type {
  NativePermission,
  NativePermissionStatus,
  Spec,
} from '@/native/specs/NativeDevice'
import { createFakeTurboModule } from '../../../../../tests/support/createFakeTurboModule'
import { createPermissions } from './createPermissions'

type Statuses = Partial<Record<NativePermission, NativePermissionStatus>>

/** @param responses The user's choice in each dialog. A dialog without one fails to open. */
function createFixture(statuses: Statuses, responses: Statuses) {
  const dialogs: NativePermission[] = []
  const { nativeModule } = createFakeTurboModule<Spec>({
    getPermission: async (permission) => statuses[permission] ?? 'undetermined',
    async requestPermission(permission) {
      const response = responses[permission]
      if (!response) throw new Error('currentActivity is null')
      dialogs.push(permission)
      return (statuses[permission] = response)
    },
  })
  const permissions = createPermissions(nativeModule, async () => {})
  return { permissions, statuses, dialogs }
}

const ALLOW_MIC_ONLY = {
  microphone: 'granted',
  notifications: 'denied',
} as const

test('asks for notifications once, after the mic is granted', async () => {
  const { permissions, dialogs } = createFixture({}, ALLOW_MIC_ONLY)
  // Closing the dialog returns the app to the foreground, which reads the status concurrently.
  const statuses = await Promise.all([
    permissions.requestMicPermission(),
    permissions.getMicPermission(),
  ])
  expect(statuses).toEqual(['granted', 'granted'])
  expect(dialogs).toEqual(['microphone', 'notifications'])
})

test('asks for notifications when the mic is granted in the system settings', async () => {
  const { permissions, statuses, dialogs } = createFixture(
    { microphone: 'denied' },
    ALLOW_MIC_ONLY
  )
  expect(await permissions.getMicPermission()).toBe('denied')
  expect(dialogs).toEqual([])
  statuses.microphone = 'granted'
  await permissions.getMicPermission()
  expect(dialogs).toEqual(['notifications'])
})

test('a mic request waits for a notification dialog that a concurrent read opened', async () => {
  const closeDialog: Partial<Record<NativePermission, () => void>> = {}
  const { nativeModule } = createFakeTurboModule<Spec>({
    getPermission: async (permission) =>
      permission === 'microphone' ? 'granted' : 'undetermined',
    requestPermission: (permission) =>
      new Promise((resolve) => {
        closeDialog[permission] = () => resolve('granted')
      }),
  })
  const permissions = createPermissions(nativeModule, async () => {})
  const request = permissions.requestMicPermission()
  void permissions.getMicPermission()
  await flushPromises()

  closeDialog.microphone?.()
  expect(await Promise.race([request, flushPromises('pending')])).toBe(
    'pending'
  )
  closeDialog.notifications?.()
  expect(await request).toBe('granted')
})

test('shows no dialog at launch', async () => {
  const { permissions, dialogs } = createFixture(
    { microphone: 'granted' },
    ALLOW_MIC_ONLY
  )
  await permissions.getMicPermission()
  expect(dialogs).toEqual([])
})

test('does not ask again for denied notifications', async () => {
  const { permissions, dialogs } = createFixture(
    { notifications: 'denied' },
    ALLOW_MIC_ONLY
  )
  await permissions.requestMicPermission()
  expect(dialogs).toEqual(['microphone'])
})

test('the mic stays granted if the notification dialog fails', async () => {
  const { permissions } = createFixture({}, { microphone: 'granted' })
  expect(await permissions.requestMicPermission()).toBe('granted')
})
