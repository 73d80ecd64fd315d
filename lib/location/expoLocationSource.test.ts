import * as Location from "expo-location"
import { describe, expect, it, vi } from "vitest"

import { expoLocationSource } from "./expoLocationSource"

vi.mock("react-native", () => ({ Linking: { openSettings: vi.fn() } }))

vi.mock("expo-location", () => ({
  Accuracy: { High: 4 },
  getCurrentPositionAsync: vi.fn(),
  watchPositionAsync: vi.fn(),
  getForegroundPermissionsAsync: vi.fn(),
  requestForegroundPermissionsAsync: vi.fn(),
  hasServicesEnabledAsync: vi.fn(async () => true),
}))

const EXPECTED_OPTIONS = { accuracy: Location.Accuracy.High, mayShowUserSettingsDialog: false }

function createLocation(accuracy: number | null) {
  return {
    coords: { latitude: 48, longitude: 11, accuracy },
    timestamp: 1_000,
  } as Location.LocationObject
}

function getFixWithAccuracy(accuracy: number | null) {
  vi.mocked(Location.getCurrentPositionAsync).mockResolvedValue(createLocation(accuracy))
  return expoLocationSource.getFix()
}

describe("getFix", () => {
  it("requests high accuracy without the settings dialog", async () => {
    await getFixWithAccuracy(12)

    expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith(EXPECTED_OPTIONS)
  })

  it("takes fixedAt from the native timestamp", async () => {
    expect(await getFixWithAccuracy(12)).toEqual({
      latitude: 48,
      longitude: 11,
      accuracyM: 12,
      fixedAt: "1970-01-01T00:00:01.000Z",
    })
  })

  it.each([0, null])("maps accuracy=%s to null", async accuracy => {
    expect((await getFixWithAccuracy(accuracy)).accuracyM).toBeNull()
  })

  it("rejects a negative accuracy", async () => {
    await expect(getFixWithAccuracy(-1)).rejects.toThrow("coords.accuracy=-1")
  })
})

describe("watch", () => {
  async function startWatch() {
    const [onFix, onError, remove] = [vi.fn(), vi.fn(), vi.fn()]
    vi.mocked(Location.watchPositionAsync).mockResolvedValue({ remove })
    const unsubscribe = await expoLocationSource.watch(onFix, onError)
    const [options, emitLocation, emitError] = vi.mocked(Location.watchPositionAsync).mock.lastCall!
    return { onFix, onError, remove, unsubscribe, options, emitLocation, emitError }
  }

  it("requests a 20 m distance filter", async () => {
    expect((await startWatch()).options).toEqual({ ...EXPECTED_OPTIONS, distanceInterval: 20 })
  })

  it("delivers only fixes with a valid accuracy", async () => {
    const { emitLocation, onFix } = await startWatch()

    emitLocation(createLocation(-1))
    emitLocation(createLocation(12))

    expect(onFix).toHaveBeenCalledExactlyOnceWith(expect.objectContaining({ accuracyM: 12 }))
  })

  it("forwards a native error", async () => {
    const { emitError, onError } = await startWatch()

    emitError?.("Location unavailable")

    expect(onError).toHaveBeenCalledOnce()
  })

  it("removes the subscription on unsubscribe", async () => {
    const { unsubscribe, remove } = await startWatch()

    unsubscribe()

    expect(remove).toHaveBeenCalledOnce()
  })
})

describe("getAccess", () => {
  function getAccessWithDetails(details: object) {
    const response = { status: "granted", canAskAgain: true, ...details }
    vi.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue(
      response as Location.LocationPermissionResponse
    )
    return expoLocationSource.getAccess()
  }

  it.each([
    [{ android: { accuracy: "coarse" } }, true],
    [{ android: { accuracy: "fine" } }, false],
    [{ ios: { accuracy: "reduced" } }, true],
    [{ ios: { accuracy: "full" } }, false],
  ])("maps %j to isApproximateOnly=%s", async (details, isApproximateOnly) => {
    expect(await getAccessWithDetails(details)).toMatchObject({
      permission: "granted",
      isApproximateOnly,
    })
  })

  it("reports disabled location services", async () => {
    vi.mocked(Location.hasServicesEnabledAsync).mockResolvedValue(false)

    expect((await getAccessWithDetails({})).isServiceEnabled).toBe(false)
  })

  it("shows no permission dialog", async () => {
    await getAccessWithDetails({ status: "undetermined" })

    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled()
  })
})
