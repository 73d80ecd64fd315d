import { createFileName } from "@/lib/files/fileService"
import type { Settings } from "@/lib/settings/settings"
import { loadData, type LoadStatus, type RawValues } from "@/lib/storage/loadData"
import { createSaveQueue } from "@/lib/storage/saveQueue"
import { EMPTY_DATA, STORAGE_KEYS, type StoredData } from "@/lib/storage/storageFormat"

import type { AppStore } from "./appState"
import { selectIsReadOnly } from "./selectors"
import type { Services } from "./services"

export type StorageSlice = StoredData & {
  storageStatus: "loading" | LoadStatus
  /** True from a failed save until the next successful one. */
  hasUnsavedChanges: boolean
  /** A new object per occurrence, so that a repeated error is shown again. */
  storageError: { code: "saveFailed" | "readOnly" } | null
  loadStoredData: () => Promise<void>
  /** Applies and saves changes. Returns false, and changes nothing, unless the status is "ready". */
  commitChanges: (changes: Partial<StoredData>) => boolean
  updateSettings: (changes: Partial<Settings>) => void
  retrySave: () => Promise<void>
  clearStorageError: () => void
  /** Shares the stored values exactly as they were read. */
  exportRawValues: () => Promise<void>
  discardInvalidData: () => void
  deleteAllData: () => void
}

export function createStorageSlice(store: AppStore, services: Services): StorageSlice {
  const { getState, setState } = store
  const { storage, fileService } = services
  let invalidRawValues: RawValues = {}

  const saveQueue = createSaveQueue({
    storage,
    getData: getState,
    onSuccess: () => setState({ hasUnsavedChanges: false }),
    onFailure: () => setState({ hasUnsavedChanges: true, storageError: { code: "saveFailed" } }),
  })

  /** Overwrites values that were not loaded, so it requires the user's confirmation. */
  function overwriteStorage(): void {
    invalidRawValues = {}
    setState({ storageStatus: "ready", storageError: null })
    saveQueue.markUnsaved(STORAGE_KEYS)
    void saveQueue.save()
  }

  return {
    ...EMPTY_DATA,
    storageStatus: "loading",
    hasUnsavedChanges: false,
    storageError: null,

    async loadStoredData() {
      const { status, data, rawValues } = await loadData(storage)
      if (status === "invalidData") invalidRawValues = rawValues
      if (status === "ready" && !rawValues.schemaVersion) saveQueue.markUnsaved(["schemaVersion"])
      setState({ ...data, storageStatus: status })
    },

    commitChanges(changes) {
      if (selectIsReadOnly(getState())) {
        setState({ storageError: { code: "readOnly" } })
        return false
      }
      setState(changes)
      saveQueue.markUnsaved(STORAGE_KEYS.filter(key => key in changes))
      void saveQueue.save()
      return true
    },

    updateSettings(changes) {
      getState().commitChanges({ settings: { ...getState().settings, ...changes } })
    },

    retrySave: saveQueue.save,

    clearStorageError: () => setState({ storageError: null }),

    exportRawValues: () =>
      fileService.shareFile(
        createFileName("hereabouts-recovery", new Date()),
        JSON.stringify(invalidRawValues, null, 2)
      ),

    discardInvalidData() {
      if (getState().storageStatus === "invalidData") overwriteStorage()
    },

    deleteAllData() {
      setState({ ...EMPTY_DATA, deletedMemos: [] })
      overwriteStorage()
      fileService.deleteSharedFiles()
    },
  }
}
