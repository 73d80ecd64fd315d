import { vi } from "vitest"

import { createFakeGeocoder } from "@/dev/fakeGeocoder"
import { createFakeLocationSource, type FakeLocationSource } from "@/dev/fakeLocation"
import type { ShowConfirmation } from "@/lib/confirmation/confirmation"
import type { FileService, PickedFile } from "@/lib/files/fileService"
import { createAppStore } from "@/lib/store/createAppStore"
import { selectCurrentPlace } from "@/lib/store/selectors"
import type { Services } from "@/lib/store/services"

import { HOME, OFFICE } from "./records"
import { createTestStorage, type InitialValues } from "./testStorage"

export type TestOptions = InitialValues & {
  position?: Parameters<FakeLocationSource["setPosition"]>[0]
  /** Runs before the launch. */
  configureServices?: (services: TestServices) => unknown
}

async function createFakes(initialValues: InitialValues) {
  return {
    locationSource: createFakeLocationSource(),
    geocoder: createFakeGeocoder(),
    storage: await createTestStorage({ schemaVersion: 1, ...initialValues }),
    showConfirmation: vi.fn<ShowConfirmation>(async () => true),
    fileService: {
      shareFile: vi.fn<FileService["shareFile"]>(async () => {}),
      pickFile: vi.fn<FileService["pickFile"]>(async () => null),
      deleteSharedFiles: vi.fn(),
    },
    isScreenReaderEnabled: vi.fn(async () => false),
  }
}

export type TestServices = Awaited<ReturnType<typeof createFakes>>

/** By default the position is that of HOME, and the user accepts every confirmation. */
export async function createTestServices(options: TestOptions = {}) {
  const { position, configureServices, ...initialValues } = options
  const services = await createFakes(initialValues)
  if (position) services.locationSource.setPosition(position)
  configureServices?.(services)
  return services
}

/** Creates a store and loads it, as a launch of the app does. */
export async function launchStore(services: Services) {
  const store = createAppStore(services)
  await store.getState().loadStoredData()
  return store
}

export async function createTestStore(options: TestOptions = {}) {
  const services = await createTestServices(options)
  const { getState } = await launchStore(services)
  return { ...services, services, getState }
}

export function createPickedFile(content: string | Uint8Array): PickedFile {
  const bytes = typeof content === "string" ? new TextEncoder().encode(content) : content
  return { sizeBytes: bytes.length, readBytes: async () => bytes }
}

/** Saves use only promises, so all that can finish have finished by the next macrotask. */
export function waitForSaves() {
  return new Promise(resolve => setImmediate(resolve))
}

/** A store with HOME and OFFICE, and a getter for the name of its current place. */
export async function createPositionStore(options: TestOptions = {}) {
  const store = await createTestStore({ places: [HOME, OFFICE], ...options })
  return { ...store, getPlaceName: () => selectCurrentPlace(store.getState())?.place.name }
}
