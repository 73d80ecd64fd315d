import { calculateDistanceM, type Coordinates } from "@/lib/location/distance"

import type { AppState, AppStore } from "./appState"
import { selectCoordinates, selectPlacesInRange } from "./selectors"

const SELECTION_RADIUS_M = 200

/** A place that the user picked on Nearby, and the user's position at that moment. */
type Selection = { placeId: string; origin: Coordinates }

export type SelectionSlice = {
  selection: Selection | null
  setSelectedPlace: (placeId: string) => void
  /** A refresh that the user asked for. It also ends the selection. */
  requestFixByUser: () => Promise<void>
}

function isSelectionValid({ placeId, origin }: Selection, state: AppState): boolean {
  const coordinates = selectCoordinates(state)
  return (
    state.isInForeground &&
    coordinates !== null &&
    calculateDistanceM(origin, coordinates) < SELECTION_RADIUS_M &&
    selectPlacesInRange(state).some(({ place }) => place.id === placeId)
  )
}

export function createSelectionSlice({ getState, setState, subscribe }: AppStore): SelectionSlice {
  subscribe(state => {
    if (state.selection && !isSelectionValid(state.selection, state)) setState({ selection: null })
  })

  return {
    selection: null,

    setSelectedPlace(placeId) {
      const origin = selectCoordinates(getState())
      if (origin) setState({ selection: { placeId, origin } })
    },

    async requestFixByUser() {
      setState({ selection: null })
      await getState().requestFix("always")
    },
  }
}
