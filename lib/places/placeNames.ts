import { truncateCodePoints } from "@/lib/records/text"

import { MAX_PLACE_NAME_LENGTH } from "./place"

/** Two places have the same name if their normalized names are equal. */
export function normalizeName(name: string): string {
  return name.trim().normalize("NFC").toLowerCase()
}

/** Returns name, or name with the first suffix " (2)", " (3)", ... that is not in normalizedNames. */
export function createUniqueName(name: string, normalizedNames: ReadonlySet<string>): string {
  let uniqueName = name
  for (let suffixNumber = 2; normalizedNames.has(normalizeName(uniqueName)); suffixNumber++) {
    const suffix = ` (${suffixNumber})`
    uniqueName = truncateCodePoints(name, MAX_PLACE_NAME_LENGTH - suffix.length).trimEnd() + suffix
  }
  return uniqueName
}
