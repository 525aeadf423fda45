import { X509Certificate } from 'node:crypto'
import { readFileSync } from 'node:fs'
import { z } from 'zod'
import { describeError } from './errors'
import type { AppStoreConfig } from './receipts/createAppStoreVerifier'
import {
  type GooglePlayConfig,
  serviceAccountSchema,
} from './receipts/createGooglePlayVerifier'

const logLevelSchema = z.enum(['info', 'warn', 'error', 'silent'])

export interface ServerConfig {
  databaseUrl: string
  /** 0 selects a free port. */
  port: number
  /** Loopback if omitted. */
  host?: string
  /** `warn` if omitted. No `trace`: at that level Fastify logs raw packets, with their headers. */
  logLevel?: z.infer<typeof logLevelSchema>
  /** Addresses and CIDR ranges whose `X-Forwarded-For` header is trusted. */
  trustedProxies?: string[]
  rateLimitPerMinute?: number
  eventRetentionDays?: number
  /** For receiving a whole request. */
  requestTimeoutMs?: number
  /** For a store's verdict on a receipt. */
  receiptTimeoutMs?: number
  appStore?: AppStoreConfig
  googlePlay?: GooglePlayConfig
}

/** A path whose value is the parsed content of the file. */
function createFileSchema<Content>(parseContent: (bytes: Buffer) => Content) {
  return z.string().transform((path, context) => {
    try {
      return parseContent(readFileSync(path))
    } catch (error) {
      context.addIssue(`cannot load the file (${describeError(error)})`)
      return z.NEVER
    }
  })
}

const proxyAddressSchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'must be comma-separated IP addresses or CIDR ranges'
)

const environmentSchema = z
  .object({
    DATABASE_URL: z
      .string('must be set, as postgres://USER:PASSWORD@HOST:PORT/DATABASE')
      .regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
    HOST: z.string().optional(),
    LOG_LEVEL: logLevelSchema.default('info'),
    TRUSTED_PROXIES: z
      .string()
      .transform((list) => list.split(',').map((address) => address.trim()))
      .pipe(z.array(proxyAddressSchema))
      .optional(),
    RATE_LIMIT_PER_MINUTE: z.coerce.number().int().positive().optional(),
    EVENT_RETENTION_DAYS: z.coerce.number().int().min(1).max(36_500).optional(),
    APPLE_APP_ID: z.coerce.number().int().positive().optional(),
    APPLE_ROOT_CERTIFICATE_FILE: createFileSchema(
      (bytes) => new X509Certificate(bytes).raw
    ).optional(),
    GOOGLE_SERVICE_ACCOUNT_FILE: createFileSchema((bytes) =>
      JSON.parse(new TextDecoder().decode(bytes))
    )
      .pipe(serviceAccountSchema)
      .optional(),
  })
  .refine(
    (variables) =>
      !variables.APPLE_APP_ID === !variables.APPLE_ROOT_CERTIFICATE_FILE,
    {
      path: ['APPLE_APP_ID'],
      error: 'must be set together with APPLE_ROOT_CERTIFICATE_FILE',
    }
  )

/** Throws a one-line error that names each invalid variable. An empty variable counts as unset. */
export function readConfig(environment: NodeJS.ProcessEnv): ServerConfig {
  const { data: variables, error } = environmentSchema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value))
  )
  if (error) {
    const descriptions = error.issues.map(({ path, message }) => {
      // DATABASE_URL can contain a password.
      const value = path[0] !== 'DATABASE_URL' && environment[String(path[0])]
      return `${path.join('.')}: ${message}${value ? `, got ${JSON.stringify(value)}` : ''}`
    })
    throw new Error(descriptions.join('; '))
  }

  const serviceAccount = variables.GOOGLE_SERVICE_ACCOUNT_FILE
  const rootCertificate = variables.APPLE_ROOT_CERTIFICATE_FILE
  const appAppleId = variables.APPLE_APP_ID
  return {
    databaseUrl: variables.DATABASE_URL,
    port: variables.PORT,
    host: variables.HOST,
    logLevel: variables.LOG_LEVEL,
    trustedProxies: variables.TRUSTED_PROXIES,
    rateLimitPerMinute: variables.RATE_LIMIT_PER_MINUTE,
    eventRetentionDays: variables.EVENT_RETENTION_DAYS,
    appStore:
      rootCertificate && appAppleId
        ? { rootCertificate, appAppleId, enableOnlineChecks: true }
        : undefined,
    googlePlay: serviceAccount && { serviceAccount },
  }
}
