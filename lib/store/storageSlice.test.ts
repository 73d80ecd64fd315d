import { describe, expect, it } from "vitest"

import {
  createMemosAtSizeLimit,
  createTestMemos,
  HOME,
  HOME_MEMO,
  OFFICE,
  OFFICE_MEMO,
} from "@/test/records"
import { createTestStore, launchStore, type TestOptions, waitForSaves } from "@/test/testServices"
import type { TestStorage } from "@/test/testStorage"

const DATA = { places: [HOME], memos: [HOME_MEMO] }
const DRAFT = { placeId: HOME.id, text: "Buy milk", done: false }
const OFFICE_BACKUP = { places: [OFFICE], memos: [OFFICE_MEMO] }

const getWrittenKeys = (storage: TestStorage) => storage.setItem.mock.calls.map(([key]) => key)

describe.each<[string, TestOptions]>([
  [
    "a rejected read",
    { configureServices: ({ storage }) => storage.failingReadKeys.add("settings") },
  ],
  ["a newer schemaVersion", { schemaVersion: 2 }],
  ["invalid JSON", { memos: "[{" }],
  ["an invalid record", { memos: [HOME_MEMO, { id: "invalid" }] }],
])("after %s", (_, options) => {
  it("writes no key on any change", async () => {
    const { getState, storage } = await createTestStore({ ...DATA, ...options })
    const state = getState()

    state.saveMemo(DRAFT)
    state.toggleMemoDone(HOME_MEMO.id)
    state.deleteMemos([HOME_MEMO.id])
    state.undoDelete()
    state.savePlace(OFFICE)
    state.deletePlace(HOME.id)
    state.updateSettings({ lineCount: 3 })
    state.importBackup(OFFICE_BACKUP)
    await state.retrySave()

    expect(getWrittenKeys(storage)).toEqual([])
  })

  it("starts clean after deleteAllData", async () => {
    const { getState, services, storage } = await createTestStore({ ...DATA, ...options })
    getState().deleteAllData()
    await waitForSaves()
    storage.failingReadKeys.clear()

    const restartedStore = await launchStore(services)

    expect(restartedStore.getState()).toMatchObject({
      storageStatus: "ready",
      places: [],
      memos: [],
    })
  })
})

it("ignores discardInvalidData after a rejected read", async () => {
  const { getState, storage } = await createTestStore({
    configureServices: services => services.storage.failingReadKeys.add("memos"),
  })

  getState().discardInvalidData()
  await waitForSaves()

  expect(getWrittenKeys(storage)).toEqual([])
})

describe("saving", () => {
  it("writes one key for one toggle", async () => {
    const { getState, storage } = await createTestStore({
      places: [HOME],
      memos: createTestMemos(5_000, HOME),
    })

    getState().toggleMemoDone("memo-Memo 1")
    await waitForSaves()

    expect(getWrittenKeys(storage)).toEqual(["memos"])
  })

  it("writes schemaVersion with the first change of a fresh install", async () => {
    const { getState, storage } = await createTestStore({ schemaVersion: undefined })

    getState().savePlace(HOME)
    await waitForSaves()

    expect(await storage.getStoredValue("schemaVersion")).toBe("1")
  })

  it("writes memos before places", async () => {
    const { getState, storage } = await createTestStore(DATA)

    getState().deletePlace(HOME.id)
    await waitForSaves()

    expect(getWrittenKeys(storage)).toEqual(["memos", "places"])
  })

  it("stops at the first failed write", async () => {
    const { getState, storage } = await createTestStore(DATA)
    storage.failingWriteKeys.add("memos")

    getState().deletePlace(HOME.id)
    await waitForSaves()

    expect(getWrittenKeys(storage)).toEqual(["memos"])
  })

  it("starts no write while another is running", async () => {
    const { getState, storage } = await createTestStore(DATA)
    storage.setItem.mockReturnValue(new Promise(() => {}))
    getState().saveMemo(DRAFT)
    await waitForSaves()

    getState().saveMemo(DRAFT)
    await waitForSaves()

    expect(storage.setItem).toHaveBeenCalledOnce()
  })

  it("includes an earlier failed key in the next save", async () => {
    const { getState, storage } = await createTestStore(DATA)
    storage.failingWriteKeys.add("memos")
    getState().saveMemo(DRAFT)
    await waitForSaves()
    storage.failingWriteKeys.clear()

    getState().updateSettings({ lineCount: 3 })
    await waitForSaves()

    expect(await storage.getStoredValue("memos")).toContain(DRAFT.text)
  })

  it("pads an empty collection beyond the 1,024 characters that iOS inlines", async () => {
    const { getState, storage } = await createTestStore(DATA)

    getState().deletePlace(HOME.id)
    await waitForSaves()

    expect((await storage.getStoredValue("memos"))?.length).toBeGreaterThan(1_024)
    expect((await storage.getStoredValue("places"))?.length).toBeGreaterThan(1_024)
  })
})

describe("size limit", () => {
  const LONG_DRAFT = { ...DRAFT, text: "買".repeat(1_000) }
  const FULL_DATA = { places: [HOME], memos: createMemosAtSizeLimit() }
  const lastMemoId = FULL_DATA.memos.at(-1)!.id

  it("refuses memos before the value becomes unreadable on Android", async () => {
    const { getState, services } = await createTestStore({
      places: [HOME],
      memos: FULL_DATA.memos.slice(10),
    })
    const results = Array.from({ length: 120 }, () => getState().saveMemo(LONG_DRAFT))
    await waitForSaves()

    const restartedStore = await launchStore(services)

    expect([results[0], results.at(-1)]).toEqual([null, "sizeLimit"])
    expect(restartedStore.getState().memos.length).toBe(getState().memos.length)
  })

  it("allows a toggle at the limit", async () => {
    const { getState } = await createTestStore(FULL_DATA)

    getState().toggleMemoDone(lastMemoId)

    expect(getState().memos.at(-1)?.done).toBe(true)
  })

  it("allows an edit that only marks a memo as done", async () => {
    const { getState } = await createTestStore(FULL_DATA)

    expect(getState().saveMemo({ ...LONG_DRAFT, done: true }, lastMemoId)).toBeNull()
  })

  it("allows an edit that does not grow a value which toggles took above the limit", async () => {
    const { getState } = await createTestStore(FULL_DATA)
    getState().toggleMemoDone(lastMemoId)

    expect(
      getState().saveMemo({ ...LONG_DRAFT, text: "売".repeat(1_000), done: true }, lastMemoId)
    ).toBeNull()
  })

  it("reserves the space of memos that can still be restored", async () => {
    const { getState } = await createTestStore(FULL_DATA)
    getState().deleteMemos([lastMemoId])

    expect(getState().saveMemo(DRAFT)).toBe("sizeLimit")
  })

  it("refuses a place that would take the places beyond the limit", async () => {
    const { getState } = await createTestStore({ places: [{ ...HOME, id: "x".repeat(1_799_800) }] })

    expect(getState().savePlace(OFFICE)).toEqual({ refusal: "sizeLimit" })
  })
})
