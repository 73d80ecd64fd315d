import * as fc from "fast-check"
import { expect, it } from "vitest"

import type { Backup } from "@/lib/backup/backupFile"
import { backupArbitrary, PROPERTY_OPTIONS } from "@/test/arbitraries"
import { createMemosAtSizeLimit, HOME, HOME_MEMO } from "@/test/records"
import { createPickedFile, createTestStore } from "@/test/testServices"

/** Exports data from one store, imports the file into an empty one, and returns its state. */
async function exportAndImport(data: Backup) {
  const source = await createTestStore(data)
  await source.getState().exportBackup()
  const [, json] = source.fileService.shareFile.mock.lastCall!

  const target = await createTestStore()
  target.fileService.pickFile.mockResolvedValue(createPickedFile(json))
  const result = await target.getState().pickBackup()
  if (result && "backup" in result) target.getState().importBackup(result.backup)
  return target.getState()
}

it("restores every place and memo exactly in an empty app", async () => {
  const property = fc.asyncProperty(backupArbitrary, async data => {
    const { places, memos } = await exportAndImport(data)

    expect(places).toEqual(data.places)
    expect(new Set(memos)).toEqual(new Set(data.memos))
  })

  await fc.assert(property, PROPERTY_OPTIONS)
})

it("restores the backup of an app that toggles took above the size limit", async () => {
  const memos = createMemosAtSizeLimit().map(memo => ({
    ...memo,
    done: true,
    doneAt: memo.createdAt,
  }))

  const state = await exportAndImport({ places: [HOME], memos })

  expect(state.memos.length).toBe(memos.length)
})

it("does not duplicate a memo that is deleted, imported and then restored", async () => {
  const data = { places: [HOME], memos: [HOME_MEMO] }
  const { getState } = await createTestStore(data)
  getState().deleteMemos([HOME_MEMO.id])
  getState().importBackup(data)

  getState().undoDelete()

  expect(getState().memos).toEqual([HOME_MEMO])
})
