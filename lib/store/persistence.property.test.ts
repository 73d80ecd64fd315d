import * as fc from "fast-check"
import { expect, it } from "vitest"

import { createGroupedListItems } from "@/lib/memos/memoListItems"
import { PROPERTY_OPTIONS } from "@/test/arbitraries"
import { runStoreAction, storeActionsArbitrary } from "@/test/storeActionArbitrary"
import { createTestStore, launchStore, waitForSaves } from "@/test/testServices"

import type { AppState } from "./appState"
import { selectListedPlaces, selectMemoGroups } from "./selectors"

const selectStoredData = ({ places, memos, settings }: AppState) => ({ places, memos, settings })

function getListedMemoIds(state: AppState) {
  const places = selectListedPlaces(state)
  const groups = selectMemoGroups(state)
  const items = createGroupedListItems({
    places,
    groups,
    recentlyDoneMemoIds: [],
    filter: "all",
    query: "",
  })
  return items.flatMap(item => (item.type === "memo" ? [item.memo.id] : []))
}

it("loads exactly the data that was in memory after any sequence of actions", async () => {
  const property = fc.asyncProperty(storeActionsArbitrary, async actions => {
    const { getState, services } = await createTestStore({ schemaVersion: undefined })
    for (const action of actions) {
      runStoreAction(getState(), action)
      if (action.waitsForSave) await waitForSaves()
    }
    await waitForSaves()

    const restartedStore = await launchStore(services)

    expect(selectStoredData(restartedStore.getState())).toEqual(selectStoredData(getState()))
  })

  await fc.assert(property, PROPERTY_OPTIONS)
})

it.each(["failedWrite", "processEnd"])(
  "lists every saved memo that was not deleted after a %s",
  async fault => {
    const property = fc.asyncProperty(
      storeActionsArbitrary,
      fc.nat(20),
      async (actions, faultIndex) => {
        const { getState, services, storage } = await createTestStore()
        let writeCount = 0
        storage.setItem.mockImplementation((key, value) => {
          if (writeCount++ !== faultIndex) return storage.setStoredValue(key, value)
          // A write that never settles blocks all later ones, as the end of the process does.
          return fault === "processEnd"
            ? new Promise(() => {})
            : Promise.reject(new Error("ENOSPC"))
        })

        let savedMemoIds: string[] = []
        for (const action of actions) {
          runStoreAction(getState(), action)
          await waitForSaves()
          const memoIds = getState().memos.map(memo => memo.id)
          const hasEnded = fault === "processEnd" && writeCount > faultIndex
          const isSaved = !hasEnded && !getState().hasUnsavedChanges
          savedMemoIds = isSaved ? memoIds : savedMemoIds.filter(id => memoIds.includes(id))
        }
        const restartedStore = await launchStore(services)

        expect(restartedStore.getState().storageStatus).toBe("ready")
        expect(getListedMemoIds(restartedStore.getState())).toEqual(
          expect.arrayContaining(savedMemoIds)
        )
      }
    )

    await fc.assert(property, PROPERTY_OPTIONS)
  }
)
