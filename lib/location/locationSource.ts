import type { Fix } from "./fix"

export const WATCH_DISTANCE_INTERVAL_M = 20

export type LocationPermission = "granted" | "denied" | "undetermined"

export type LocationAccess = {
  permission: LocationPermission
  /** False once the system no longer shows its permission dialog. */
  canAskAgain: boolean
  /** True if the user granted approximate location only. */
  isApproximateOnly: boolean
  /** False if location services are off for the whole device. */
  isServiceEnabled: boolean
}

export type Unsubscribe = () => void

export type LocationSource = {
  /** Reads the current access. Never shows a dialog. */
  getAccess: () => Promise<LocationAccess>
  /** Shows the system's permission dialog. */
  requestAccess: () => Promise<LocationAccess>
  /** May never settle: the caller applies the timeout. */
  getFix: () => Promise<Fix>
  /** Calls onFix after each move of WATCH_DISTANCE_INTERVAL_M. onError ends the watch. */
  watch: (onFix: (fix: Fix) => void, onError: () => void) => Promise<Unsubscribe>
  openSystemSettings: () => Promise<void>
}
