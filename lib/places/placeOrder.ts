import { calculateDistanceM, type Coordinates } from "@/lib/location/distance"
import { compareTimestamps } from "@/lib/records/fields"

import type { Place } from "./place"

export type PlaceWithDistance = { place: Place; distanceM: number }

/** distanceM is null when the position is unknown. */
export type ListedPlace = { place: Place; distanceM: number | null }

// On Hermes, localeCompare builds a collator on every call.
const nameCollator = new Intl.Collator()

/** Nearest first. A tie goes to the older place. */
export function sortPlacesByDistance(places: Place[], position: Coordinates): PlaceWithDistance[] {
  return places
    .map(place => ({ place, distanceM: calculateDistanceM(position, place) }))
    .sort(
      (first, second) =>
        first.distanceM - second.distanceM ||
        compareTimestamps(first.place.createdAt, second.place.createdAt)
    )
}

export function sortPlacesByName(places: Place[]): ListedPlace[] {
  return places
    .map(place => ({ place, distanceM: null }))
    .sort((first, second) => nameCollator.compare(first.place.name, second.place.name))
}

export function filterPlacesInRange(
  places: PlaceWithDistance[],
  maxRangeM: number
): PlaceWithDistance[] {
  return places.filter(({ distanceM }) => distanceM <= maxRangeM)
}

/** Returns the first count places. The selected place replaces the last one if it comes later. */
export function limitPlaces(
  places: ListedPlace[],
  count: number,
  selectedPlaceId: string
): ListedPlace[] {
  const laterSelection = places.slice(count).find(({ place }) => place.id === selectedPlaceId)
  return laterSelection ? [...places.slice(0, count - 1), laterSelection] : places.slice(0, count)
}
