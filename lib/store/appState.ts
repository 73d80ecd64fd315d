import type { StoreApi } from "zustand"

import type { BackupSlice } from "./backupSlice"
import type { MemosSlice } from "./memosSlice"
import type { PlacesSlice } from "./placesSlice"
import type { PositionSlice } from "./positionSlice"
import type { SelectionSlice } from "./selectionSlice"
import type { StorageSlice } from "./storageSlice"

export type AppState = StorageSlice &
  MemosSlice &
  PlacesSlice &
  PositionSlice &
  SelectionSlice &
  BackupSlice

export type AppStore = StoreApi<AppState>

/** Why the store did not apply a change. */
export type Refusal = "readOnly" | "sizeLimit"
