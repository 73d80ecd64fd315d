import { describe, expect, it } from "vitest"

import { DEFAULT_SETTINGS } from "@/lib/settings/settings"
import storedValuesV1 from "@/test/fixtures/storedValuesV1.json"
import { HOME, HOME_MEMO } from "@/test/records"
import { createTestStorage, type InitialValues } from "@/test/testStorage"

import { loadData } from "./loadData"

const loadValues = async (values: InitialValues) => loadData(await createTestStorage(values))

it("loads the version 1 fixture whole", async () => {
  const { places, memos, settings } = storedValuesV1

  const { status, data } = await loadValues(storedValuesV1)

  expect(status).toBe("ready")
  expect(data).toMatchObject({ places, memos, settings })
})

it("gives a place without a color the default color", async () => {
  const { data } = await loadValues({ places: [{ ...HOME, color: undefined }] })

  expect(data.places[0]?.color).toBe("teal")
})

it("converts a timestamp with an offset to UTC", async () => {
  const { data } = await loadValues({
    memos: [{ ...HOME_MEMO, createdAt: "2026-01-01T02:00:00+02:00" }],
  })

  expect(data.memos[0]?.createdAt).toBe("2026-01-01T00:00:00.000Z")
})

describe("a rejected read", () => {
  async function loadWithFailingMemos() {
    const storage = await createTestStorage({ places: [HOME], memos: [HOME_MEMO] })
    storage.failingReadKeys.add("memos")
    return { storage, ...(await loadData(storage)) }
  }

  it("still returns the other keys", async () => {
    expect(await loadWithFailingMemos()).toMatchObject({
      status: "readFailed",
      data: { places: [HOME], memos: [] },
    })
  })

  it("is not retried", async () => {
    const { storage } = await loadWithFailingMemos()

    expect(storage.getItem.mock.calls.filter(([key]) => key === "memos")).toHaveLength(1)
  })
})

it.each<[string, InitialValues]>([
  ["a blank value", { memos: " " }],
  ["a value that is not an array", { places: {} }],
  ["a timestamp that is not a date", { memos: [{ ...HOME_MEMO, createdAt: "Monday" }] }],
  [
    "a timestamp after the year 9999",
    { memos: [{ ...HOME_MEMO, createdAt: "9999-12-31T23:59:59-05:00" }] },
  ],
  ["a duplicate id", { memos: [HOME_MEMO, HOME_MEMO] }],
  ["a latitude out of range", { places: [{ ...HOME, latitude: 91 }] }],
  ["a schemaVersion that is not a number", { schemaVersion: "one" }],
])("reports %s as invalid data", async (_, values) => {
  expect((await loadValues(values)).status).toBe("invalidData")
})

describe("invalid settings", () => {
  it("take their defaults without blocking changes", async () => {
    expect(await loadValues({ settings: "{" })).toMatchObject({
      status: "ready",
      data: { settings: DEFAULT_SETTINGS },
    })
  })

  it("keep their valid fields", async () => {
    const { data } = await loadValues({ settings: { lineCount: 3, maxRangeM: -1 } })

    expect(data.settings).toEqual({ ...DEFAULT_SETTINGS, lineCount: 3 })
  })
})
