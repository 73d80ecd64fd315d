import { createRequire } from "node:module"

import { vi } from "vitest"

import type { KeyValueStorage, StorageKey } from "@/lib/storage/storageFormat"

const ANDROID_MAX_READ_BYTES = 2 * 1024 * 1024

// The library's in-memory mock is written for Jest.
Object.assign(globalThis, { jest: vi })
const asyncStorageMock = createRequire(import.meta.url)(
  "@react-native-async-storage/async-storage/jest/async-storage-mock"
) as KeyValueStorage & { clear: () => Promise<void> }

/** A string is stored as it is, and any other value as JSON. */
export type InitialValues = Partial<Record<StorageKey, unknown>>

/** Resets AsyncStorage's mock to initialValues, and adds Android's read limit and fault injection. */
export async function createTestStorage(initialValues: InitialValues = {}) {
  await asyncStorageMock.clear()
  for (const [key, value] of Object.entries(initialValues)) {
    if (value === undefined) continue
    await asyncStorageMock.setItem(key, typeof value === "string" ? value : JSON.stringify(value))
  }

  const failingReadKeys = new Set<string>()
  const failingWriteKeys = new Set<string>()

  return {
    failingReadKeys,
    failingWriteKeys,
    // These two bypass the injected faults.
    getStoredValue: (key: StorageKey) => asyncStorageMock.getItem(key),
    setStoredValue: (key: string, value: string) => asyncStorageMock.setItem(key, value),

    getItem: vi.fn(async (key: string) => {
      const value = await asyncStorageMock.getItem(key)
      if (failingReadKeys.has(key) || Buffer.byteLength(value ?? "") > ANDROID_MAX_READ_BYTES) {
        throw new Error(`Read failed for key=${key}`)
      }
      return value
    }),

    setItem: vi.fn(async (key: string, value: string) => {
      if (failingWriteKeys.has(key)) throw new Error(`Write failed for key=${key}`)
      await asyncStorageMock.setItem(key, value)
    }),
  }
}

export type TestStorage = Awaited<ReturnType<typeof createTestStorage>>
