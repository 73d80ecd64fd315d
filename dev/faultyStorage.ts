import { type KeyValueStorage, SCHEMA_VERSION } from "@/lib/storage/storageFormat"

export const STORAGE_MODES = [
  "ok",
  "writeError",
  "readError",
  "invalidRecord",
  "newerVersion",
] as const

type StorageMode = (typeof STORAGE_MODES)[number]

export type FaultyStorage = KeyValueStorage & { setMode: (mode: StorageMode) => void }

/** Injects faults into reads and writes. The values in storage itself stay valid. */
export function createFaultyStorage(storage: KeyValueStorage): FaultyStorage {
  let mode: StorageMode = "ok"
  return {
    async getItem(key) {
      const value = await storage.getItem(key)
      if (mode === "newerVersion" && key === "schemaVersion") return String(SCHEMA_VERSION + 1)
      if (mode === "readError" && key === "memos")
        throw new Error(`Injected read error for key=${key}`)
      if (mode === "invalidRecord" && key === "memos") {
        return JSON.stringify([...JSON.parse(value ?? "[]"), { id: "invalid" }])
      }
      return value
    },

    async setItem(key, value) {
      if (mode === "writeError") throw new Error(`Injected write error for key=${key}`)
      await storage.setItem(key, value)
    },

    setMode(nextMode) {
      mode = nextMode
    },
  }
}
