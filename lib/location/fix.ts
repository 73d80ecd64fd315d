import type { Coordinates } from "./distance"

/** accuracyM is null when the device does not report it. */
export type MeasuredPosition = Coordinates & { accuracyM: number | null }

export type Fix = MeasuredPosition & { fixedAt: string }

const MAX_PRECISE_ACCURACY_M = 200

export function isApproximate({ accuracyM }: MeasuredPosition): boolean {
  return accuracyM !== null && accuracyM > MAX_PRECISE_ACCURACY_M
}

/** Returns true if the user must confirm position before a place is saved with it. */
export function requiresConfirmation(position: MeasuredPosition): boolean {
  return position.accuracyM === null || isApproximate(position)
}

export function isFixOlderThan(fix: Fix, timestamp: string | null | undefined): boolean {
  return timestamp ? fix.fixedAt < timestamp : false
}
