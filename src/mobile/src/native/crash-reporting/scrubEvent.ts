import { ERROR_CODES, FEATURE_NAMES } from '@belter/api-schema'
import type { ErrorEvent, Exception } from '@sentry/react-native'

/** The names to which the SDK rewrites the paths of the release bundles. */
const BUNDLE_NAMES = ['app:///index.android.bundle', 'app:///main.jsbundle']

/** `Error.name` is writable, so any other value counts as free text. */
const ERROR_TYPES = [
  'AbortError',
  'AggregateError',
  'Invariant Violation',
  'RangeError',
  'ReferenceError',
  'SyntaxError',
  'TypeError',
  'URIError',
  'ZodError',
]

function isBundleName(filename: string | undefined): boolean {
  return BUNDLE_NAMES.some((name) => name === filename)
}

function scrubException({ type, mechanism, stacktrace }: Exception): Exception {
  // The SDK parses the lines of a multi-line message as frames, with user files as their names.
  const frames = stacktrace?.frames
    ?.filter((frame) => isBundleName(frame.filename))
    .map((frame) => ({
      filename: frame.filename,
      function: frame.function,
      lineno: frame.lineno,
      colno: frame.colno,
      in_app: frame.in_app,
    }))
  return {
    type: ERROR_TYPES.find((name) => name === type) ?? 'Error',
    mechanism: mechanism && {
      type: mechanism.type,
      handled: mechanism.handled,
    },
    stacktrace: frames?.length ? { frames } : undefined,
  }
}

/**
 * Rebuilds `event` from an allow-list, or returns null if it is not an exception. No message is
 * kept: native libraries put file names, titles and route names into them, in no fixed pattern.
 */
export function scrubEvent(event: ErrorEvent): ErrorEvent | null {
  const exceptions = event.exception?.values
  if (!exceptions?.length) return null

  const feature = FEATURE_NAMES.find((name) => name === event.tags?.feature)
  const code = ERROR_CODES.find((name) => name === event.tags?.code)
  const summary = feature && code ? `${feature}: ${code}` : 'uncaught'
  const { os, device } = event.contexts ?? {}

  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    environment: event.environment,
    release: event.release,
    dist: event.dist,
    sdk: event.sdk,
    tags: { feature, code },
    // Rejections from native modules share one stack, which alone would group them all.
    fingerprint: ['{{ default }}', summary],
    contexts: {
      os: { name: os?.name, version: os?.version },
      device: { manufacturer: device?.manufacturer, model: device?.model },
    },
    exception: {
      values: exceptions.map((exception) => ({
        ...scrubException(exception),
        value: summary,
      })),
    },
    debug_meta: {
      images: event.debug_meta?.images?.filter((image) =>
        isBundleName(image.code_file)
      ),
    },
  }
}
