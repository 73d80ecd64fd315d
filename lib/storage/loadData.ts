import { memoSchema } from "@/lib/memos/memo"
import { sortMemosByCreatedAt } from "@/lib/memos/memoOrder"
import { placeSchema } from "@/lib/places/place"
import { parseJson } from "@/lib/records/parseJson"
import { parseRecords, type RecordSchema } from "@/lib/records/parseRecords"
import { parseSettings } from "@/lib/settings/settings"

import {
  type KeyValueStorage,
  SCHEMA_VERSION,
  STORAGE_KEYS,
  type StorageKey,
  type StoredData,
} from "./storageFormat"

/** Any status but "ready" means that a write could destroy data that was not loaded. */
export type LoadStatus = "ready" | "readFailed" | "newerVersion" | "invalidData"

/** A key that is absent from the storage, or whose read failed, is absent here. */
export type RawValues = Partial<Record<StorageKey, string>>

type LoadResult = { status: LoadStatus; data: StoredData; rawValues: RawValues }

/**
 * Reads key by key, because one unreadable row fails a whole multiGet on Android. Never retries,
 * because on iOS a second read of a failed key returns null.
 */
async function readRawValues(
  storage: KeyValueStorage
): Promise<{ rawValues: RawValues; hasReadFailed: boolean }> {
  const rawValues: RawValues = {}
  let hasReadFailed = false
  for (const key of STORAGE_KEYS) {
    try {
      rawValues[key] = (await storage.getItem(key)) ?? undefined
    } catch {
      hasReadFailed = true
    }
  }
  return { rawValues, hasReadFailed }
}

function parseCollection<T extends { id: string }>(
  json: string,
  schema: RecordSchema<T>
): { records: T[]; isValid: boolean } {
  const values = parseJson(json)
  if (!Array.isArray(values)) return { records: [], isValid: false }
  const { records, firstError } = parseRecords(values, schema)
  return { records, isValid: firstError === null }
}

/** Returns every record that could be read, whatever the status. Never writes or rejects. */
export async function loadData(storage: KeyValueStorage): Promise<LoadResult> {
  const { rawValues, hasReadFailed } = await readRawValues(storage)
  const memos = parseCollection(rawValues.memos ?? "[]", memoSchema)
  const places = parseCollection(rawValues.places ?? "[]", placeSchema)
  const settings = parseSettings(parseJson(rawValues.settings ?? "{}"))
  // schemaVersion is written last, so version 1 data can exist without it.
  const version = parseJson(rawValues.schemaVersion ?? "1")

  function getStatus(): LoadStatus {
    if (hasReadFailed) return "readFailed"
    if (typeof version === "number" && version > SCHEMA_VERSION) return "newerVersion"
    return version === SCHEMA_VERSION && memos.isValid && places.isValid ? "ready" : "invalidData"
  }

  return {
    status: getStatus(),
    data: { memos: sortMemosByCreatedAt(memos.records), places: places.records, settings },
    rawValues,
  }
}
