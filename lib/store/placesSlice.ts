import { v4 as createUuid } from "uuid"

import { fetchNameSuggestion } from "@/lib/geocoding/geocoder"
import type { Coordinates } from "@/lib/location/distance"
import type { Memo } from "@/lib/memos/memo"
import type { PlaceDraft } from "@/lib/places/place"
import { createTimestamp } from "@/lib/records/fields"
import { growsBeyondSizeLimit } from "@/lib/storage/sizeLimit"

import type { AppStore, Refusal } from "./appState"
import { selectIsReadOnly, selectMemoGroup } from "./selectors"
import type { Services } from "./services"

export type PlacesSlice = {
  /** Creates a place if placeId is undefined. */
  savePlace: (draft: PlaceDraft, placeId?: string) => { placeId: string } | { refusal: Refusal }
  /** Counts the open and done memos of the place. */
  countMemos: (placeId: string) => number
  /** Also deletes the place's memos. Returns false if the store is read-only. */
  deletePlace: (placeId: string) => boolean
  suggestPlaceName: (coordinates: Coordinates) => Promise<string | null>
}

export function createPlacesSlice(store: AppStore, { geocoder }: Services): PlacesSlice {
  const { getState, setState } = store

  return {
    savePlace(draft, placeId) {
      const { places, commitChanges } = getState()
      if (selectIsReadOnly(getState())) return { refusal: "readOnly" }

      const id = placeId ?? createUuid()
      const now = createTimestamp()
      const nextPlaces = placeId
        ? places.map(place => (place.id === id ? { ...place, ...draft, updatedAt: now } : place))
        : [...places, { id, ...draft, createdAt: now, updatedAt: now }]
      if (growsBeyondSizeLimit(places, nextPlaces)) return { refusal: "sizeLimit" }
      commitChanges({ places: nextPlaces })
      return { placeId: id }
    },

    countMemos: placeId => selectMemoGroup(getState(), placeId).memos.length,

    deletePlace(placeId) {
      const { places, memos, deletedMemos, commitChanges } = getState()
      const belongsToOtherPlace = (memo: Memo): boolean => memo.placeId !== placeId
      const isCommitted = commitChanges({
        places: places.filter(place => place.id !== placeId),
        memos: memos.filter(belongsToOtherPlace),
      })
      if (isCommitted) setState({ deletedMemos: deletedMemos.filter(belongsToOtherPlace) })
      return isCommitted
    },

    suggestPlaceName: coordinates => fetchNameSuggestion(geocoder, coordinates),
  }
}
