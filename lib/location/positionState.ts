import type { Fix } from "./fix"
import type { LocationAccess } from "./locationSource"

export type PositionState = {
  /** "locating" occurs only while there is no lastFix. */
  status: "idle" | "locating" | "ok" | "denied" | "unavailable"
  /** Kept while status is "unavailable". */
  lastFix: Fix | null
  access: LocationAccess | null
  /** When the app last entered or left the foreground. null once a fix has arrived or failed. */
  staleSince: string | null
  hasWatchFailed: boolean
}

export const INITIAL_POSITION_STATE: PositionState = {
  status: "idle",
  lastFix: null,
  access: null,
  staleSince: null,
  hasWatchFailed: false,
}

/** Chooses between the result of a single request and a watch fix that arrived during it. */
export function chooseNewestFix(singleFix: Fix | null, watchFix: Fix | null): Fix | null {
  if (!singleFix || !watchFix) return singleFix ?? watchFix
  return watchFix.fixedAt > singleFix.fixedAt ? watchFix : singleFix
}
