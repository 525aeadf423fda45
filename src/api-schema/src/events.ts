import { z } from 'zod'

export const EVENTS_PATH = '/v1/events'
export const MAX_BATCH_EVENT_COUNT = 200
export const MAX_REQUEST_BYTES = 64 * 1024
/** The range of a PostgreSQL `integer`: 24.8 days. */
export const MAX_SESSION_DURATION_MS = 2 ** 31 - 1
const MAX_TIMESTAMP_MS = Date.UTC(2100, 0, 1)

export const FEATURE_NAMES = [
  'session',
  'storage',
  'billing',
  'music',
  'streaming',
  'recordings',
  'vocal-removal',
  'system-controls',
] as const
export type FeatureName = (typeof FEATURE_NAMES)[number]

export const ERROR_CODES = [
  'start-failed',
  'engine-failed',
  'routing-failed',
  'permission-failed',
  'read-failed',
  'write-failed',
  'invalid-data',
  'store-failed',
  'verification-failed',
  'import-failed',
  'playback-failed',
  'delete-failed',
  'share-failed',
  'job-failed',
  'publish-failed',
] as const
export type ErrorCode = (typeof ERROR_CODES)[number]

/** This package imports no other workspace; a test keeps these ids equal to the DSP catalog. */
export const effectIdSchema = z.enum([
  'echo',
  'reverb',
  'monster',
  'underwater',
  'baby-voice',
  'auto-tune',
  'robot',
  'chipmunk',
  'deep',
  'girl',
  'megaphone',
  'telephone',
  'old-radio',
  '8-bit-retro',
  'fighter-pilot',
])

const baseEventSchema = z.strictObject({
  /** Random per event: the idempotency key of a retry, not an identifier of a device. */
  id: z.uuid(),
  occurredAtMs: z.int().min(0).max(MAX_TIMESTAMP_MS),
  platform: z.enum(['ios', 'android', 'web']),
  /** Per event, because the queue outlives an app update. */
  appVersion: z.string().regex(/^\d{1,4}\.\d{1,4}\.\d{1,4}$/),
})

/** Closed and without free text, so that no name, title or path fits into an event. */
export const analyticsEventSchema = z.discriminatedUnion('type', [
  baseEventSchema.extend({ type: z.literal('session-started') }),
  baseEventSchema.extend({
    type: z.literal('session-ended'),
    durationMs: z.int().min(0).max(MAX_SESSION_DURATION_MS),
  }),
  baseEventSchema.extend({
    type: z.literal('effect-used'),
    effectId: effectIdSchema,
  }),
  baseEventSchema.extend({
    type: z.literal('feature-error'),
    feature: z.enum(FEATURE_NAMES),
    code: z.enum(ERROR_CODES),
  }),
])
export type AnalyticsEvent = z.infer<typeof analyticsEventSchema>

export const eventBatchSchema = z.strictObject({
  // The pipe refuses an overlong array before any element is validated.
  events: z
    .array(z.unknown())
    .min(1)
    .max(MAX_BATCH_EVENT_COUNT)
    .pipe(z.array(analyticsEventSchema)),
})
