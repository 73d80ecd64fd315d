import { expect, it } from "vitest"

import type { Place } from "@/lib/places/place"
import { createTestTimestamp, HOME, HOME_MEMO, OFFICE, OFFICE_MEMO } from "@/test/records"

import { mergeBackup } from "./mergeBackup"

function mergeNames(currentPlaces: Place[], importedPlaces: Place[]) {
  const { places } = mergeBackup(
    { places: currentPlaces, memos: [] },
    { places: importedPlaces, memos: [] }
  )
  return places.map(place => place.name)
}

it("keeps the records that the backup lacks", () => {
  const merged = mergeBackup(
    { places: [HOME], memos: [HOME_MEMO] },
    { places: [OFFICE], memos: [OFFICE_MEMO] }
  )

  expect(merged).toEqual({ places: [HOME, OFFICE], memos: [HOME_MEMO, OFFICE_MEMO] })
})

it.each([
  { offsetMinutes: 1, expectedText: "Imported" },
  { offsetMinutes: 0, expectedText: HOME_MEMO.text },
  { offsetMinutes: -1, expectedText: HOME_MEMO.text },
])(
  "keeps $expectedText when the imported memo is $offsetMinutes minutes newer",
  ({ offsetMinutes, expectedText }) => {
    const importedMemo = {
      ...HOME_MEMO,
      text: "Imported",
      updatedAt: createTestTimestamp(offsetMinutes),
    }

    const { memos } = mergeBackup(
      { places: [], memos: [HOME_MEMO] },
      { places: [], memos: [importedMemo] }
    )

    expect(memos.map(memo => memo.text)).toEqual([expectedText])
  }
)

it("numbers different places with a taken name", () => {
  const importedPlaces = [
    { ...HOME, id: "second", name: "HOME" },
    { ...HOME, id: "third" },
  ]

  expect(mergeNames([HOME], importedPlaces)).toEqual(["Home", "HOME (2)", "Home (3)"])
})

it("shortens a 60-character name to fit its number", () => {
  const place = { ...HOME, name: "a".repeat(60) }

  expect(mergeNames([place], [{ ...place, id: "second" }])[1]).toBe(`${"a".repeat(56)} (2)`)
})

it("adds no number when two places swapped their names", () => {
  const updatedAt = createTestTimestamp(1)
  const importedPlaces = [
    { ...HOME, name: "Office", updatedAt },
    { ...OFFICE, name: "Home", updatedAt },
  ]

  expect(mergeNames([HOME, OFFICE], importedPlaces)).toEqual(["Office", "Home"])
})
