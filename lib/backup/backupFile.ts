import * as z from "zod/v3"

import type { PickedFile } from "@/lib/files/fileService"
import { type Memo, memoSchema } from "@/lib/memos/memo"
import { type Place, placeSchema } from "@/lib/places/place"
import { parseJson } from "@/lib/records/parseJson"
import { parseRecords, type RecordError } from "@/lib/records/parseRecords"
import { SCHEMA_VERSION } from "@/lib/storage/storageFormat"

export type Backup = { places: Place[]; memos: Memo[] }

export type BackupError =
  | { code: "tooLarge" | "readFailed" | "notUtf8" | "notBackup" | "incomplete" | "newerVersion" }
  | ({ code: "invalidPlace" | "invalidMemo" } & RecordError)

export type BackupResult = { backup: Backup } | { error: BackupError }

const MAX_BACKUP_BYTES = 10_000_000

const newerVersionSchema = z.object({ schemaVersion: z.number().gt(SCHEMA_VERSION) })

const envelopeSchema = z.object({
  schemaVersion: z.literal(SCHEMA_VERSION),
  places: z.array(z.unknown()),
  memos: z.array(z.unknown()),
})

export function serializeBackup({ places, memos }: Backup, exportedAt: string): string {
  return JSON.stringify({ schemaVersion: SCHEMA_VERSION, exportedAt, places, memos }, null, 2)
}

/** Removes a byte-order mark. Returns null for invalid UTF-8 instead of corrupting the text. */
function decodeText(bytes: Uint8Array): string | null {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes)
  } catch {
    return null
  }
}

function parseBackup(text: string): BackupResult {
  const value = parseJson(text)
  const resemblesBackup = text.trimStart().startsWith("{") || text.includes('"schemaVersion"')
  if (value === undefined && resemblesBackup) {
    return { error: { code: "incomplete" } }
  }
  if (newerVersionSchema.safeParse(value).success) return { error: { code: "newerVersion" } }

  const envelope = envelopeSchema.safeParse(value).data
  if (!envelope) return { error: { code: "notBackup" } }

  const places = parseRecords(envelope.places, placeSchema)
  if (places.firstError) return { error: { code: "invalidPlace", ...places.firstError } }
  const memos = parseRecords(envelope.memos, memoSchema)
  if (memos.firstError) return { error: { code: "invalidMemo", ...memos.firstError } }

  return { backup: { places: places.records, memos: memos.records } }
}

/** Validates the whole file by its content. Never rejects. */
export async function readBackup(file: PickedFile): Promise<BackupResult> {
  if (file.sizeBytes > MAX_BACKUP_BYTES) return { error: { code: "tooLarge" } }
  const bytes = await file.readBytes().catch(() => null)
  if (!bytes) return { error: { code: "readFailed" } }
  const text = decodeText(bytes)
  return text === null ? { error: { code: "notUtf8" } } : parseBackup(text)
}
