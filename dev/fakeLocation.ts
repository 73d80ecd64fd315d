import { calculateDistanceM } from "@/lib/location/distance"
import type { Fix, MeasuredPosition } from "@/lib/location/fix"
import {
  type LocationAccess,
  type LocationPermission,
  type LocationSource,
  WATCH_DISTANCE_INTERVAL_M,
} from "@/lib/location/locationSource"
import { createTimestamp } from "@/lib/records/fields"

export const LOCATION_MODES = ["ok", "error", "timeout", "disabled"] as const

export const DEFAULT_POSITION: MeasuredPosition = { latitude: 48, longitude: 11, accuracyM: 12 }

export type FakeLocationSource = LocationSource & {
  /** accuracyM defaults to that of DEFAULT_POSITION. */
  setPosition: (position: {
    latitude: number
    longitude: number
    accuracyM?: number | null
  }) => void
  /** A request grants an "undetermined" permission, and leaves a "denied" one denied. */
  setPermission: (permission: LocationPermission) => void
  setApproximateOnly: (isApproximateOnly: boolean) => void
  setMode: (mode: (typeof LOCATION_MODES)[number]) => void
  getWatchCount: () => number
}

type Watch = { onFix: (fix: Fix) => void; lastPosition: MeasuredPosition }

export function createFakeLocationSource(): FakeLocationSource {
  const watches = new Set<Watch>()
  let position = DEFAULT_POSITION
  let permission: LocationPermission = "granted"
  let mode: (typeof LOCATION_MODES)[number] = "ok"
  let isApproximateOnly = false

  function createFix(): Fix {
    return { ...position, fixedAt: createTimestamp() }
  }

  async function getAccess(): Promise<LocationAccess> {
    return {
      permission,
      canAskAgain: permission !== "denied",
      isApproximateOnly,
      isServiceEnabled: mode !== "disabled",
    }
  }

  return {
    getAccess,

    requestAccess() {
      if (permission === "undetermined") permission = "granted"
      return getAccess()
    },

    async getFix() {
      if (mode === "timeout") return new Promise<never>(() => {})
      if (mode !== "ok" || permission !== "granted") {
        throw new Error(`No fix with mode=${mode} and permission=${permission}`)
      }
      return createFix()
    },

    async watch(onFix) {
      const watch = { onFix, lastPosition: position }
      watches.add(watch)
      return () => watches.delete(watch)
    },

    // Simulates a user who grants the permission there.
    async openSystemSettings() {
      permission = "granted"
      isApproximateOnly = false
    },

    setPosition({ latitude, longitude, accuracyM = DEFAULT_POSITION.accuracyM }) {
      position = { latitude, longitude, accuracyM }
      if (mode !== "ok" || permission !== "granted") return
      for (const watch of watches) {
        if (calculateDistanceM(watch.lastPosition, position) < WATCH_DISTANCE_INTERVAL_M) continue
        watch.lastPosition = position
        watch.onFix(createFix())
      }
    },

    setPermission(nextPermission) {
      permission = nextPermission
    },

    setApproximateOnly(nextValue) {
      isApproximateOnly = nextValue
    },

    setMode(nextMode) {
      mode = nextMode
    },

    getWatchCount: () => watches.size,
  }
}
