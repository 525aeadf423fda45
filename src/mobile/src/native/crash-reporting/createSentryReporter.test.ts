import { setImmediate as flushPromises } from 'node:timers/promises'
import { expect, test, vi } from 'vitest'
import { createSentryReporter } from '@/native/crash-reporting/createSentryReporter'

const DSN = 'https://key@sentry.test/1'
const TAGS = { feature: 'music', code: 'import-failed' }

function createReporter(dsn: string | undefined) {
  const sdk = { init: vi.fn(), close: vi.fn(), captureException: vi.fn() }
  const startSdk = vi.fn(async () => {})
  const reporter = createSentryReporter(sdk, { startSdk }, dsn)
  return { sdk, startSdk, reporter }
}

test('never calls the SDK without a DSN', async () => {
  const { sdk, startSdk, reporter } = createReporter(undefined)
  reporter.start()
  reporter.captureError(new Error(), TAGS)
  reporter.stop()
  await flushPromises()

  for (const method of Object.values(sdk)) expect(method).not.toHaveBeenCalled()
  expect(startSdk).not.toHaveBeenCalled()
})

test('starts the native SDK only through the module that scrubs its events', async () => {
  const { sdk, startSdk, reporter } = createReporter(DSN)
  let finishStart = () => {}
  startSdk.mockReturnValue(new Promise((resolve) => (finishStart = resolve)))
  await flushPromises()
  expect(startSdk).not.toHaveBeenCalled()

  reporter.start()
  reporter.captureError('early', TAGS)
  await flushPromises()
  expect(startSdk.mock.calls).toEqual([[DSN]])
  expect(sdk.init).not.toHaveBeenCalled()
  expect(sdk.captureException).not.toHaveBeenCalled()

  finishStart()
  await flushPromises()
  expect(sdk.init.mock.calls).toMatchObject([
    [{ dsn: DSN, autoInitializeNativeSdk: false }],
  ])
  expect(sdk.captureException).toHaveBeenCalledOnce()
})

test('captures only between start and stop', async () => {
  const { sdk, reporter } = createReporter(DSN)
  reporter.captureError('before', TAGS)
  reporter.start()
  reporter.start()
  reporter.captureError('during', TAGS)
  await flushPromises()
  reporter.stop()
  reporter.captureError('after', TAGS)
  await flushPromises()

  expect(sdk.init).toHaveBeenCalledOnce()
  expect(sdk.captureException.mock.calls).toEqual([['during', { tags: TAGS }]])
  expect(sdk.close).toHaveBeenCalledOnce()
})

test('scrubs events, and drops them synchronously after stop', async () => {
  const { sdk, reporter } = createReporter(DSN)
  const event = { exception: { values: [{ value: 'Yesterday.mp3' }] } }
  reporter.start()
  await flushPromises()
  const { beforeSend } = sdk.init.mock.calls[0][0]

  expect(beforeSend(event).exception.values).toEqual([
    { type: 'Error', value: 'uncaught' },
  ])
  reporter.stop()
  expect(beforeSend(event)).toBeNull()
})

test('a restart waits until the SDK has closed', async () => {
  const { sdk, reporter } = createReporter(DSN)
  let finishClose = () => {}
  sdk.close.mockReturnValue(
    new Promise<void>((resolve) => (finishClose = resolve))
  )
  reporter.start()
  reporter.stop()
  reporter.start()
  await flushPromises()
  expect(sdk.init).toHaveBeenCalledTimes(1)

  finishClose()
  await flushPromises()
  expect(sdk.init).toHaveBeenCalledTimes(2)
})
