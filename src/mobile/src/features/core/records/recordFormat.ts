import { z } from 'zod'

export const UNKNOWN_TIMESTAMP = new Date(0).toISOString()

export interface StoredRecord {
  id: string
}

export interface RecordFormat<Item extends StoredRecord> {
  name: string
  schema: z.ZodType<Item>
  /** Each replaces an invalid value. A record is lost only with an invalid field that has none. */
  fieldDefaults: Partial<Item>
  /** Format version 1 kept each list in one value of the key-value storage. */
  version1?: {
    key: string
    convertData(data: Record<string, unknown>): unknown[]
  }
}

/** One line of a journal, which applies whole or not at all. */
export interface RecordChange<Item extends StoredRecord> {
  put?: Item[]
  putIfAbsent?: Item[]
  update?: (StoredRecord & Partial<Item>)[]
  delete?: string[]
}

const recordsSchema = z
  .array(
    z.custom<StoredRecord>((value) => typeof Object(value).id === 'string')
  )
  .optional()

const changeSchema = z.strictObject({
  put: recordsSchema,
  putIfAbsent: recordsSchema,
  update: recordsSchema,
  delete: z.array(z.string()).optional(),
})

/** Reads an unvalidated list of version 1. */
export function listObjects(value: unknown): Record<string, unknown>[] {
  return [value ?? []].flat().map(Object)
}

export function applyChange<Item extends StoredRecord>(
  records: Map<string, Item>,
  change: RecordChange<Item>
) {
  change.put?.forEach((record) => records.set(record.id, record))
  change.putIfAbsent?.forEach((record) => {
    if (!records.has(record.id)) records.set(record.id, record)
  })
  change.update?.forEach((fields) => {
    const record = records.get(fields.id)
    if (record) records.set(record.id, { ...record, ...fields })
  })
  change.delete?.forEach((id) => records.delete(id))
}

/** `invalidValues` holds each entry and record that failed validation, as it was stored. */
export function replayChanges<Item extends StoredRecord>(
  { schema, fieldDefaults }: RecordFormat<Item>,
  entries: unknown[]
) {
  const invalidValues: unknown[] = []
  const rawRecords = new Map<string, StoredRecord>()
  for (const entry of entries) {
    const { data: change } = changeSchema.safeParse(entry)
    if (change) applyChange(rawRecords, change)
    else invalidValues.push(entry)
  }

  function parseRecord(rawRecord: StoredRecord): Item | undefined {
    const { data, error } = schema.safeParse(rawRecord)
    if (!error) return data
    invalidValues.push(rawRecord)
    const defaults = error.issues.map(({ path: [field] }) => [
      field,
      fieldDefaults[field as keyof Item],
    ])
    return schema.safeParse({ ...rawRecord, ...Object.fromEntries(defaults) })
      .data
  }

  const records = new Map<string, Item>()
  rawRecords.forEach((rawRecord, id) => {
    const record = parseRecord(rawRecord)
    if (record) records.set(id, record)
  })
  return { records, invalidValues }
}
