import { createSelector } from "reselect"

import type { Coordinates } from "@/lib/location/distance"
import type { Fix } from "@/lib/location/fix"
import type { Memo } from "@/lib/memos/memo"
import { getMemoGroup, groupMemosByPlace, type MemoGroup } from "@/lib/memos/memoGroups"
import type { Place } from "@/lib/places/place"
import {
  filterPlacesInRange,
  type ListedPlace,
  type PlaceWithDistance,
  sortPlacesByDistance,
  sortPlacesByName,
} from "@/lib/places/placeOrder"

import type { AppState } from "./appState"

export type NearbyStatus =
  "denied" | "noPlaces" | "unavailable" | "locating" | "outOfRange" | "inRange"

type PositionProblem = "serviceDisabled" | "denied" | "unavailable"

const EMPTY_PLACE_LIST: PlaceWithDistance[] = []

const selectPlaces = (state: AppState): Place[] => state.places
const selectMemos = (state: AppState): Memo[] => state.memos
const selectLastFix = (state: AppState): Fix | null => state.position.lastFix
const selectMaxRangeM = (state: AppState): number => state.settings.maxRangeM
const selectIsPositionKnown = (state: AppState): boolean => state.position.status === "ok"

const selectPlacesByDistance = createSelector([selectPlaces, selectLastFix], (places, lastFix) =>
  lastFix ? sortPlacesByDistance(places, lastFix) : EMPTY_PLACE_LIST
)

const selectPlacesByName = createSelector([selectPlaces], sortPlacesByName)

const selectPlacesNearLastFix = createSelector(
  [selectPlacesByDistance, selectMaxRangeM],
  filterPlacesInRange
)

export const selectMemoGroups = createSelector([selectMemos, selectPlaces], groupMemosByPlace)

export function selectMemoGroup(state: AppState, placeId: string): MemoGroup {
  return getMemoGroup(selectMemoGroups(state), placeId)
}

export function selectIsReadOnly(state: AppState): boolean {
  return state.storageStatus !== "ready"
}

export function selectHasPlaces(state: AppState): boolean {
  return state.places.length > 0
}

export function selectCoordinates(state: AppState): Coordinates | null {
  return selectIsPositionKnown(state) ? state.position.lastFix : null
}

/** False from a return to the foreground until the next fix. */
export function selectIsPositionCurrent(state: AppState): boolean {
  return selectIsPositionKnown(state) && state.position.staleSince === null
}

export function selectHasLocationAccess({ position: { access } }: AppState): boolean {
  return access?.permission === "granted" && access.isServiceEnabled
}

/** The cause of a failed fix. iOS reports disabled services as a denied permission too. */
export function selectPositionProblem({ position }: AppState): PositionProblem {
  if (position.access?.isServiceEnabled === false) return "serviceDisabled"
  return position.status === "denied" ? "denied" : "unavailable"
}

export function selectShouldWatch(state: AppState): boolean {
  return (
    state.settings.liveUpdates &&
    state.isInForeground &&
    selectHasLocationAccess(state) &&
    selectHasPlaces(state)
  )
}

/** By distance if the position is known, else by name. */
export function selectListedPlaces(state: AppState): ListedPlace[] {
  return selectIsPositionKnown(state) ? selectPlacesByDistance(state) : selectPlacesByName(state)
}

export function selectClosestPlace(state: AppState): PlaceWithDistance | null {
  return selectPlacesByDistance(state)[0] ?? null
}

export function selectPlacesInRange(state: AppState): PlaceWithDistance[] {
  return selectIsPositionKnown(state) ? selectPlacesNearLastFix(state) : EMPTY_PLACE_LIST
}

export function selectCurrentPlace(state: AppState): PlaceWithDistance | null {
  return selectPlacesInRange(state)[0] ?? null
}

/** The place that Nearby shows: the user's selection, else the current place. */
export function selectShownPlace(state: AppState): PlaceWithDistance | null {
  const selectedPlace = selectPlacesInRange(state).find(
    ({ place }) => place.id === state.selection?.placeId
  )
  return selectedPlace ?? selectCurrentPlace(state)
}

/** The place that was current at lastFix, also while the position is unavailable. */
export function selectLastSeenPlace(state: AppState): Place | null {
  return selectPlacesNearLastFix(state)[0]?.place ?? null
}

export function selectPreselectedPlaceId(state: AppState): string | null {
  if (state.settings.preselect === "manual" || !selectIsPositionCurrent(state)) return null
  return selectCurrentPlace(state)?.place.id ?? null
}

export function selectNearbyOpenCount(state: AppState): number {
  const currentPlace = selectCurrentPlace(state)
  return currentPlace ? selectMemoGroup(state, currentPlace.place.id).openCount : 0
}

export function selectNearbyStatus(state: AppState): NearbyStatus {
  const { status } = state.position
  if (status === "denied") return "denied"
  if (!selectHasPlaces(state)) return "noPlaces"
  if (status === "unavailable") return "unavailable"
  if (status !== "ok") return "locating"
  return selectCurrentPlace(state) ? "inRange" : "outOfRange"
}
