import {
  type KeyValueStorage,
  serializeValue,
  STORAGE_KEYS,
  type StorageKey,
  type StoredData,
} from "./storageFormat"

type SaveQueueOptions = {
  storage: KeyValueStorage
  getData: () => StoredData
  onSuccess: () => void
  onFailure: () => void
}

type SaveQueue = {
  /** Includes keys in the next save. */
  markUnsaved: (keys: readonly StorageKey[]) => void
  /** Writes every unsaved key once the running save has ended. Never rejects. */
  save: () => Promise<void>
}

/** Uses no timer: Android stops timers while the app is paused. */
export function createSaveQueue(options: SaveQueueOptions): SaveQueue {
  const { storage, getData, onSuccess, onFailure } = options
  const unsavedKeys = new Set<StorageKey>()
  let lastSave = Promise.resolve()

  function markUnsaved(keys: readonly StorageKey[]): void {
    for (const key of keys) unsavedKeys.add(key)
  }

  async function writeUnsavedKeys(): Promise<void> {
    const keys = STORAGE_KEYS.filter(key => unsavedKeys.has(key))
    if (keys.length === 0) return
    const data = getData()
    unsavedKeys.clear()
    try {
      // multiSet is not atomic on iOS and would not stop at the first failure.
      for (const key of keys) await storage.setItem(key, serializeValue(key, data))
    } catch {
      markUnsaved(keys)
      onFailure()
      return
    }
    onSuccess()
  }

  function save(): Promise<void> {
    lastSave = lastSave.then(writeUnsavedKeys)
    return lastSave
  }

  return { markUnsaved, save }
}
