import { afterEach, beforeEach, describe, expect, it, vi } from "vitest"

import { FIX_TIMEOUT_MS } from "@/lib/location/fetchFix"
import type { Fix } from "@/lib/location/fix"
import { createTestTimestamp, HOME, OFFICE } from "@/test/records"
import { createPositionStore, type TestOptions } from "@/test/testServices"

import { selectPreselectedPlaceId } from "./selectors"

/** Starts a single request that stays pending until the test resolves it. */
async function startPendingFix({
  getState,
  locationSource,
}: Awaited<ReturnType<typeof createPositionStore>>) {
  const fix = Promise.withResolvers<Fix>()
  vi.spyOn(locationSource, "getFix").mockReturnValueOnce(fix.promise)
  const request = getState().requestFix("never")
  await vi.advanceTimersByTimeAsync(0)
  return { request, resolveFix: fix.resolve }
}

beforeEach(() => {
  vi.useFakeTimers({ now: new Date(createTestTimestamp(5)) })
})

afterEach(() => {
  vi.useRealTimers()
})

describe("a single fix", () => {
  it("is shared by concurrent requests", async () => {
    const { getState, locationSource } = await createPositionStore()
    const getFix = vi.spyOn(locationSource, "getFix")

    const fixes = await Promise.all([
      getState().requestFix("never"),
      getState().requestFix("always"),
    ])

    expect(fixes).toMatchObject([{ latitude: 48 }, { latitude: 48 }])
    expect(getFix).toHaveBeenCalledOnce()
  })

  it("is dropped when a newer watch fix arrived during its request", async () => {
    const store = await createPositionStore()
    const { request, resolveFix } = await startPendingFix(store)
    store.locationSource.setPosition(OFFICE)

    resolveFix({ ...HOME, fixedAt: createTestTimestamp(0) })
    await request

    expect(store.getPlaceName()).toBe("Office")
  })

  it("is applied despite an older timestamp when no watch fix arrived", async () => {
    const store = await createPositionStore()
    await store.getState().requestFix("never")
    const { request, resolveFix } = await startPendingFix(store)

    resolveFix({ ...OFFICE, fixedAt: createTestTimestamp(0) })
    await request

    expect(store.getPlaceName()).toBe("Office")
  })

  it("leaves the watch's place when it times out", async () => {
    const store = await createPositionStore({ position: OFFICE })
    await startPendingFix(store)
    store.locationSource.setPosition(HOME)

    await vi.advanceTimersByTimeAsync(FIX_TIMEOUT_MS)

    expect(store.getPlaceName()).toBe("Home")
  })

  it("is ignored when it was requested before the app entered the background", async () => {
    const store = await createPositionStore({ position: OFFICE })
    const { request, resolveFix } = await startPendingFix(store)
    store.getState().setForeground(false)
    store.getState().setForeground(true)
    await vi.advanceTimersByTimeAsync(0)

    resolveFix({ ...HOME, fixedAt: createTestTimestamp(6) })

    expect(await request).toMatchObject({ latitude: OFFICE.latitude })
    expect(store.getPlaceName()).toBe("Office")
  })
})

it("repeats a request that returns a fix cached before the return to the foreground", async () => {
  const { getState, locationSource } = await createPositionStore({ position: OFFICE })
  vi.spyOn(locationSource, "getFix").mockResolvedValueOnce({
    ...HOME,
    fixedAt: createTestTimestamp(0),
  })
  getState().setForeground(false)

  getState().setForeground(true)
  await vi.advanceTimersByTimeAsync(0)

  expect(selectPreselectedPlaceId(getState())).toBe(OFFICE.id)
})

it("takes a fix when liveUpdates is turned on", async () => {
  const { getState, locationSource, getPlaceName } = await createPositionStore({
    settings: { liveUpdates: false },
  })
  await getState().requestFix("never")
  locationSource.setPosition(OFFICE)

  getState().updateSettings({ liveUpdates: true })
  await vi.advanceTimersByTimeAsync(0)

  expect(getPlaceName()).toBe("Office")
})

describe("the permission prompt", () => {
  async function createUndeterminedStore(options: TestOptions = {}) {
    const store = await createPositionStore(options)
    store.locationSource.setPermission("undetermined")
    return { ...store, requestAccess: vi.spyOn(store.locationSource, "requestAccess") }
  }

  it("does not appear while there are no places", async () => {
    const { getState, requestAccess } = await createUndeterminedStore({ places: [] })

    await getState().requestFixIfPlacesExist("oncePerLaunch")

    expect(requestAccess).not.toHaveBeenCalled()
  })

  it("appears by itself at most once a launch", async () => {
    const { getState, locationSource, requestAccess } = await createUndeterminedStore()
    requestAccess.mockImplementation(locationSource.getAccess)

    await getState().requestFixIfPlacesExist("oncePerLaunch")
    await getState().requestFixIfPlacesExist("oncePerLaunch")

    expect(requestAccess).toHaveBeenCalledOnce()
  })

  it("is shared by concurrent requests", async () => {
    const { getState, requestAccess } = await createUndeterminedStore()

    await Promise.all([getState().requestFix("always"), getState().requestFix("always")])

    expect(requestAccess).toHaveBeenCalledOnce()
  })

  it("does not count toward the fix timeout", async () => {
    const { getState, requestAccess } = await createUndeterminedStore()
    requestAccess.mockReturnValue(new Promise(() => {}))
    void getState().requestFix("always")

    await vi.advanceTimersByTimeAsync(2 * FIX_TIMEOUT_MS)

    expect(getState().position.status).toBe("idle")
  })
})
