import type * as z from "zod/v3"

export type RecordError = { index: number; field: string }

export type RecordSchema<T> = z.ZodType<T, z.ZodTypeDef, unknown>

type ParsedRecords<T> = { records: T[]; firstError: RecordError | null }

/** Returns the values that match schema and have a unique id, and the first error among the rest. */
export function parseRecords<T extends { id: string }>(
  values: unknown[],
  schema: RecordSchema<T>
): ParsedRecords<T> {
  const recordsById = new Map<string, T>()
  let firstError: RecordError | null = null

  values.forEach((value, index) => {
    const { data: record, error } = schema.safeParse(value)
    if (record && !recordsById.has(record.id)) {
      recordsById.set(record.id, record)
    } else {
      firstError ??= { index, field: String(error?.issues[0]?.path[0] ?? "id") }
    }
  })

  return { records: Array.from(recordsById.values()), firstError }
}
