import { z } from 'zod'

export interface StoredFormat<Schema extends z.ZodObject> {
  key: string
  schema: Schema
  defaults: z.infer<Schema>
  /** Replaces `defaults` for fields that were stored but cannot be read. */
  recoveryDefaults?: Partial<z.infer<Schema>>
  /** Element n converts data of version n + 1 to version n + 2. */
  migrations?: ((data: Record<string, unknown>) => Record<string, unknown>)[]
}

export const envelopeSchema = z.object({
  version: z.int().min(1),
  data: z.record(z.string(), z.unknown()),
})

function getVersion(format: { migrations?: unknown[] }): number {
  return (format.migrations?.length ?? 0) + 1
}

export function getRecoveryState<Schema extends z.ZodObject>(
  format: StoredFormat<Schema>
): z.infer<Schema> {
  return { ...format.defaults, ...format.recoveryDefaults }
}

export function serializeState<Schema extends z.ZodObject>(
  format: StoredFormat<Schema>,
  state: z.infer<Schema>
): string {
  return JSON.stringify({ version: getVersion(format), data: state })
}

/** Returns `value` without its invalid array elements, and with invalid fields from `fallback`. */
function removeInvalidParts(
  schema: z.core.$ZodType,
  value: unknown,
  fallback?: unknown
): unknown {
  const result = z.safeParse(schema, value)
  if (result.success) return result.data
  if (schema instanceof z.ZodArray && Array.isArray(value)) {
    return value
      .map((element) => removeInvalidParts(schema.element, element))
      .filter((element) => element !== undefined)
  }
  if (schema instanceof z.ZodObject && value instanceof Object) {
    const fields = Object.entries(schema.shape).map(([name, fieldSchema]) => [
      name,
      removeInvalidParts(
        fieldSchema,
        Reflect.get(value, name),
        Reflect.get(fallback ?? {}, name)
      ),
    ])
    return schema.safeParse(Object.fromEntries(fields)).data ?? fallback
  }
  return fallback
}

/** `error` is set if `state` is not the whole of `rawValue`. */
export function parseState<Schema extends z.ZodObject>(
  format: StoredFormat<Schema>,
  rawValue: string
): { state: z.infer<Schema>; error?: unknown } {
  const { key, schema, migrations = [] } = format
  let state = getRecoveryState(format)
  try {
    const { version, data } = envelopeSchema.parse(JSON.parse(rawValue))
    const migratedData = migrations
      .slice(version - 1)
      .reduce((result, migrateData) => migrateData(result), data)
    const result = schema.safeParse(migratedData)
    state = result.success
      ? result.data
      : schema.parse(removeInvalidParts(schema, migratedData, state))
    if (version > getVersion(format)) {
      throw new Error(
        `key=${key} has version=${version}, expected at most ${getVersion(format)}`
      )
    }
    return { state, error: result.error }
  } catch (error) {
    return { state, error }
  }
}
