import type { ErrorEvent } from '@sentry/react-native'
import { expect, test } from 'vitest'
import { scrubEvent } from '@/native/crash-reporting/scrubEvent'

const BUNDLE_FRAME = {
  filename: 'app:///main.jsbundle',
  function: 'importSong',
  lineno: 1,
  colno: 4711,
  in_app: true,
}
const SOURCE_MAP_IMAGE = {
  type: 'sourcemap',
  code_file: BUNDLE_FRAME.filename,
  debug_id: 'debug-id',
} as const

function createSentryEvent(userText: string): ErrorEvent {
  return {
    type: undefined,
    level: 'fatal',
    release: 'app.belter.mic@1.0.0+1',
    dist: '1',
    message: userText,
    transaction: userText,
    server_name: userText,
    fingerprint: [userText],
    user: { id: userText },
    request: { url: userText },
    extra: { __serialized__: { path: userText } },
    breadcrumbs: [{ message: userText }],
    threads: { values: [{ name: userText }] },
    tags: { feature: 'music', code: 'import-failed', [userText]: userText },
    contexts: {
      os: { name: 'iOS', version: '18.2' },
      device: { model: 'iPhone17,1', name: userText },
      app: { view_names: [userText] },
    },
    debug_meta: {
      images: [SOURCE_MAP_IMAGE, { ...SOURCE_MAP_IMAGE, code_file: userText }],
    },
    exception: {
      values: [
        { type: userText, value: userText, module: userText },
        {
          type: 'TypeError',
          value: `Cannot open ${userText}`,
          mechanism: { type: 'onerror', handled: false, data: { userText } },
          stacktrace: {
            frames: [
              { ...BUNDLE_FRAME, abs_path: userText, vars: { userText } },
              { filename: `app:///${userText}`, function: userText },
            ],
          },
        },
      ],
    },
  }
}

test.each([
  '/storage/emulated/0/Music/Für Elise.mp3',
  'Anna’s AirPods',
  'Yesterday',
])('removes %s from every field', (userText) => {
  expect(JSON.stringify(scrubEvent(createSentryEvent(userText)))).not.toContain(
    userText
  )
})

test('keeps what symbolication, grouping and crash detection need', () => {
  expect(scrubEvent(createSentryEvent('Yesterday'))).toMatchObject({
    level: 'fatal',
    release: 'app.belter.mic@1.0.0+1',
    dist: '1',
    tags: { feature: 'music', code: 'import-failed' },
    fingerprint: ['{{ default }}', 'music: import-failed'],
    contexts: { os: { version: '18.2' }, device: { model: 'iPhone17,1' } },
    debug_meta: { images: [SOURCE_MAP_IMAGE] },
    exception: {
      values: [
        { type: 'Error' },
        {
          type: 'TypeError',
          value: 'music: import-failed',
          mechanism: { type: 'onerror', handled: false },
          stacktrace: { frames: [BUNDLE_FRAME] },
        },
      ],
    },
  })
})

test('drops tag values outside the schema', () => {
  const event = {
    ...createSentryEvent('text'),
    tags: { feature: 'Yesterday', code: 'Yesterday' },
  }

  expect(JSON.stringify(scrubEvent(event))).not.toContain('Yesterday')
})

test('drops an event without an exception', () => {
  expect(scrubEvent({ type: undefined, message: 'Yesterday' })).toBeNull()
})
