import type { Geocoder } from "@/lib/geocoding/geocoder"

export const GEOCODER_MODES = ["ok", "slow", "offline", "refuse"] as const

type GeocoderMode = (typeof GEOCODER_MODES)[number]

export type FakeGeocoder = Geocoder & { setMode: (mode: GeocoderMode) => void }

const SUGGESTED_NAME = "Test Street 1"
const SLOW_DELAY_MS = 5_000

export function createFakeGeocoder(): FakeGeocoder {
  let mode: GeocoderMode = "ok"
  return {
    async suggestName() {
      if (mode === "offline" || mode === "refuse") return null
      if (mode === "slow") await new Promise(resolve => setTimeout(resolve, SLOW_DELAY_MS))
      return SUGGESTED_NAME
    },

    setMode(nextMode) {
      mode = nextMode
    },
  }
}
