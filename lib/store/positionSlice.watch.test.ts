import { afterEach, beforeEach, describe, expect, it, vi } from "vitest"

import { createTestTimestamp, HOME, OFFICE } from "@/test/records"
import { createPositionStore } from "@/test/testServices"

import { selectCurrentPlace, selectPreselectedPlaceId } from "./selectors"

beforeEach(() => {
  vi.useFakeTimers({ now: new Date(createTestTimestamp(5)) })
})

afterEach(() => {
  vi.useRealTimers()
})

describe("the watch", () => {
  async function createWatchingStore() {
    const store = await createPositionStore()
    const watch = vi.spyOn(store.locationSource, "watch")
    await store.getState().requestFix("never")
    const [onFix, onError] = watch.mock.lastCall!
    return { ...store, onFix, onError }
  }

  it("ignores a move below 20 m", async () => {
    const { getState, locationSource } = await createWatchingStore()

    locationSource.setPosition({ latitude: 48.00017, longitude: 11 })

    expect(selectCurrentPlace(getState())?.distanceM).toBe(0)
  })

  it("may stay silent without making the position unavailable", async () => {
    const { getPlaceName } = await createWatchingStore()

    await vi.advanceTimersByTimeAsync(3_600_000)

    expect(getPlaceName()).toBe("Home")
  })

  it.each([
    { toggleCount: 10, expectedWatchCount: 1 },
    { toggleCount: 11, expectedWatchCount: 0 },
  ])(
    "leaves $expectedWatchCount watches after $toggleCount immediate toggles",
    async ({ toggleCount, expectedWatchCount }) => {
      const { getState, locationSource } = await createWatchingStore()

      for (let index = 0; index < toggleCount; index++) {
        getState().updateSettings({ liveUpdates: !getState().settings.liveUpdates })
      }
      await vi.advanceTimersByTimeAsync(0)

      expect(locationSource.getWatchCount()).toBe(expectedWatchCount)
    }
  )

  it("does not replace a fix with an older cached one", async () => {
    const { onFix, getPlaceName } = await createWatchingStore()

    onFix({ ...OFFICE, fixedAt: createTestTimestamp(0) })

    expect(getPlaceName()).toBe("Home")
  })

  it("stops in the background", async () => {
    const { getState, locationSource } = await createWatchingStore()

    getState().setForeground(false)

    expect(locationSource.getWatchCount()).toBe(0)
  })

  it("restarts on a refresh after watch() rejected", async () => {
    const { getState, locationSource, getPlaceName } = await createPositionStore()
    vi.spyOn(locationSource, "watch").mockRejectedValueOnce(new Error("Watch failed to start"))
    await getState().requestFix("never")

    await getState().requestFixByUser()
    locationSource.setPosition(OFFICE)

    expect(getPlaceName()).toBe("Office")
  })

  it("makes the position unavailable when it reports an error", async () => {
    const { getState, onError } = await createWatchingStore()

    onError()

    expect(getState().position.status).toBe("unavailable")
  })

  it("restarts on a return to the foreground after an error", async () => {
    const { getState, locationSource, onError } = await createWatchingStore()
    onError()

    getState().setForeground(false)
    getState().setForeground(true)
    await vi.advanceTimersByTimeAsync(0)

    expect(locationSource.getWatchCount()).toBe(1)
  })

  it("does not resume preselection with a fix cached before the background", async () => {
    const { getState, locationSource, onFix } = await createWatchingStore()
    locationSource.setMode("timeout")
    getState().setForeground(false)
    getState().setForeground(true)

    onFix({ ...HOME, fixedAt: createTestTimestamp(0) })

    expect(selectPreselectedPlaceId(getState())).toBeNull()
  })
})
