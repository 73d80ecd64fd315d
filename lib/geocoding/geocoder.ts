import pTimeout from "p-timeout"

import type { Coordinates } from "@/lib/location/distance"
import { MAX_PLACE_NAME_LENGTH } from "@/lib/places/place"
import { truncateCodePoints } from "@/lib/records/text"

export type Geocoder = {
  suggestName: (latitude: number, longitude: number) => Promise<string | null>
}

const SUGGESTION_TIMEOUT_MS = 4_000

/** Resolves to a name of valid length, or to null after a timeout, an error or an empty result. */
export async function fetchNameSuggestion(
  geocoder: Geocoder,
  { latitude, longitude }: Coordinates
): Promise<string | null> {
  const name = await pTimeout(geocoder.suggestName(latitude, longitude), {
    milliseconds: SUGGESTION_TIMEOUT_MS,
  }).catch(() => null)
  return truncateCodePoints(name ?? "", MAX_PLACE_NAME_LENGTH).trim() || null
}
