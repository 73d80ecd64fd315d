import type { Memo } from "@/lib/memos/memo"
import type { Place } from "@/lib/places/place"
import { DEFAULT_SETTINGS, type Settings } from "@/lib/settings/settings"

/** The subset of AsyncStorage that the app calls. */
export type KeyValueStorage = {
  getItem: (key: string) => Promise<string | null>
  setItem: (key: string, value: string) => Promise<void>
}

export type StoredData = { memos: Memo[]; places: Place[]; settings: Settings }

export const SCHEMA_VERSION = 1

/** In write order. With memos first, a save that stops halfway cannot lose a memo. */
export const STORAGE_KEYS = ["memos", "places", "settings", "schemaVersion"] as const

export type StorageKey = (typeof STORAGE_KEYS)[number]

export const EMPTY_DATA: StoredData = { memos: [], places: [], settings: DEFAULT_SETTINGS }

// When a value shrinks to this length or less, AsyncStorage on iOS deletes its file before it
// writes the manifest, and a process kill in between loses the value. Padding prevents that.
const IOS_MAX_INLINE_LENGTH = 1_024

export function serializeValue(key: StorageKey, data: StoredData): string {
  if (key === "schemaVersion") return JSON.stringify(SCHEMA_VERSION)
  if (key === "settings") return JSON.stringify(data.settings)
  return JSON.stringify(data[key]).padEnd(IOS_MAX_INLINE_LENGTH + 1)
}
