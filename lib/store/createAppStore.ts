import { createStore } from "zustand"

import type { AppState, AppStore } from "./appState"
import { createBackupSlice } from "./backupSlice"
import { createMemosSlice } from "./memosSlice"
import { createPlacesSlice } from "./placesSlice"
import { createPositionSlice } from "./positionSlice"
import { createSelectionSlice } from "./selectionSlice"
import type { Services } from "./services"
import { createStorageSlice } from "./storageSlice"

export function createAppStore(services: Services): AppStore {
  return createStore<AppState>()((_setState, _getState, store) => ({
    ...createStorageSlice(store, services),
    ...createMemosSlice(store),
    ...createPlacesSlice(store, services),
    ...createPositionSlice(store, services),
    ...createSelectionSlice(store),
    ...createBackupSlice(store, services),
  }))
}
