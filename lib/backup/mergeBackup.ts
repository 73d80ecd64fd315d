import { sortMemosByCreatedAt } from "@/lib/memos/memoOrder"
import type { Place } from "@/lib/places/place"
import { createUniqueName, normalizeName } from "@/lib/places/placeNames"

import type { Backup } from "./backupFile"

type VersionedRecord = { id: string; updatedAt: string }

/** The record with the newer updatedAt wins. A tie keeps the current record. */
function mergeRecords<T extends VersionedRecord>(currentRecords: T[], importedRecords: T[]): T[] {
  const recordsById = new Map(currentRecords.map(record => [record.id, record]))
  for (const record of importedRecords) {
    const currentRecord = recordsById.get(record.id)
    if (!currentRecord || record.updatedAt > currentRecord.updatedAt) {
      recordsById.set(record.id, record)
    }
  }
  return Array.from(recordsById.values())
}

/** Renames each imported place whose name is taken. Places that were not replaced keep theirs. */
function mergePlaces(currentPlaces: Place[], importedPlaces: Place[]): Place[] {
  const mergedPlaces = mergeRecords(currentPlaces, importedPlaces)
  const currentPlaceSet = new Set(currentPlaces)
  const normalizedNames = new Set(
    mergedPlaces.filter(place => currentPlaceSet.has(place)).map(place => normalizeName(place.name))
  )

  return mergedPlaces.map(place => {
    if (currentPlaceSet.has(place)) return place
    const name = createUniqueName(place.name, normalizedNames)
    normalizedNames.add(normalizeName(name))
    return { ...place, name }
  })
}

/** Merges by id and deletes nothing. */
export function mergeBackup(current: Backup, imported: Backup): Backup {
  return {
    places: mergePlaces(current.places, imported.places),
    memos: sortMemosByCreatedAt(mergeRecords(current.memos, imported.memos)),
  }
}
