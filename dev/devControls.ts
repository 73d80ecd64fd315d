import { create } from "zustand"

import { mergeBackup } from "@/lib/backup/mergeBackup"
import { loadData } from "@/lib/storage/loadData"
import { serializeValue, STORAGE_KEYS } from "@/lib/storage/storageFormat"

import type { FakeGeocoder } from "./fakeGeocoder"
import type { FakeLocationSource } from "./fakeLocation"
import type { FaultyStorage } from "./faultyStorage"
import { SAMPLE_DATA } from "./sampleData"

type Fakes = { locationSource: FakeLocationSource; geocoder: FakeGeocoder; storage: FaultyStorage }

/** Drives the fakes, from the control panel and from the browser tests. */
export type DevControls = {
  setPosition: FakeLocationSource["setPosition"]
  setPermission: FakeLocationSource["setPermission"]
  setApproximateOnly: FakeLocationSource["setApproximateOnly"]
  setLocationMode: FakeLocationSource["setMode"]
  setGeocoderMode: FakeGeocoder["setMode"]
  setStorageMode: FaultyStorage["setMode"]
  /** Merges the sample data into the stored data, then restarts the app. */
  loadSampleData: () => Promise<void>
  /** Remounts the app with a new store. Unlike a reload, it keeps the state of the fakes. */
  restartApp: () => void
  hidePanel: () => void
}

declare global {
  var devControls: DevControls
}

export const useDevState = create(() => ({ launchCount: 0, isPanelVisible: true }))

function restartApp(): void {
  useDevState.setState(({ launchCount }) => ({ launchCount: launchCount + 1 }))
}

export function createDevControls({ locationSource, geocoder, storage }: Fakes): DevControls {
  return {
    setPosition: locationSource.setPosition,
    setPermission: locationSource.setPermission,
    setApproximateOnly: locationSource.setApproximateOnly,
    setLocationMode: locationSource.setMode,
    setGeocoderMode: geocoder.setMode,
    setStorageMode: storage.setMode,

    async loadSampleData() {
      const { status, data } = await loadData(storage)
      if (status !== "ready") throw new Error(`Cannot merge sample data with status=${status}`)
      const mergedData = { ...data, ...mergeBackup(data, SAMPLE_DATA) }
      for (const key of STORAGE_KEYS) await storage.setItem(key, serializeValue(key, mergedData))
      restartApp()
    },

    restartApp,
    hidePanel: () => useDevState.setState({ isPanelVisible: false }),
  }
}
