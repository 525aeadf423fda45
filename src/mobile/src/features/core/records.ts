/** Returns a copy of `records` with `changes` applied to the record that has `id`. */
export function updateRecord<Item extends { id: string }>(
  records: Item[],
  id: string,
  changes: Partial<Item>
): Item[] {
  return records.map((record) =>
    record.id === id ? { ...record, ...changes } : record
  )
}
