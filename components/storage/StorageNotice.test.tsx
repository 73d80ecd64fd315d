import { screen } from "@testing-library/react-native"
import { describe, expect, it } from "vitest"

import { createMemosAtSizeLimit, HOME, HOME_MEMO } from "@/test/records"
import { advanceTime, renderApp, restartApp } from "@/test/renderApp"
import type { TestServices } from "@/test/testServices"
import { addMemo, getMemoTexts, pressButton, pressCheckbox } from "@/test/userActions"

const DATA = { places: [HOME], memos: [HOME_MEMO] }

describe("a rejected read", () => {
  const configureServices = ({ storage }: TestServices) => storage.failingReadKeys.add("memos")

  it("asks the user to reopen the app", async () => {
    await renderApp({ ...DATA, configureServices })

    expect(screen.getByText(/Close the app and open it again/)).toBeOnTheScreen()
  })

  it("refuses a new memo inline and leaves the stored value unchanged", async () => {
    const { storage } = await renderApp({ ...DATA, configureServices })

    await addMemo("Buy milk")

    expect(screen.getByText("Changes are paused to protect your data.")).toBeOnTheScreen()
    expect(screen.getByLabelText("Memo")).toHaveDisplayValue("Buy milk")
    expect(await storage.getStoredValue("memos")).toBe(JSON.stringify([HOME_MEMO]))
  })

  it("disables backups and keeps 'Delete all data' available", async () => {
    await renderApp({ ...DATA, configureServices })

    await pressButton("Settings")

    expect(screen.getByRole("button", { name: "Export backup" })).toBeDisabled()
    expect(screen.getByRole("button", { name: "Import backup" })).toBeDisabled()
    expect(screen.getByRole("button", { name: "Delete all data" })).toBeEnabled()
  })
})

describe("a newer schemaVersion", () => {
  it("asks for an app update above the records that could be read", async () => {
    await renderApp({ ...DATA, schemaVersion: 2 })

    expect(screen.getByText("Please update Hereabouts")).toBeOnTheScreen()
    expect(getMemoTexts()).toEqual([HOME_MEMO.text])
  })

  it("refuses a toggle with a toast", async () => {
    await renderApp({ ...DATA, schemaVersion: 2 })

    await pressCheckbox(HOME_MEMO.text)

    expect(screen.getByRole("checkbox")).not.toBeChecked()
    expect(screen.getByText("Changes are paused to protect your data.")).toBeOnTheScreen()
  })
})

describe("an invalid record", () => {
  const rawMemos = JSON.stringify([HOME_MEMO, { id: "invalid" }])

  it("shares the raw values on 'Export a copy'", async () => {
    const { fileService } = await renderApp({ ...DATA, memos: rawMemos })

    await pressButton("Export a copy")

    expect(JSON.parse(fileService.shareFile.mock.lastCall![1])).toMatchObject({ memos: rawMemos })
  })

  it("keeps the valid records on 'Discard and continue'", async () => {
    const services = await renderApp({ ...DATA, memos: rawMemos })

    await pressButton("Discard and continue")
    await restartApp(services)

    expect(screen.queryByText("Some of your data is damaged")).toBeNull()
    expect(getMemoTexts()).toEqual([HOME_MEMO.text])
  })

  it("writes nothing when the discard is not confirmed", async () => {
    const { showConfirmation, storage } = await renderApp({ ...DATA, memos: rawMemos })
    showConfirmation.mockResolvedValue(false)

    await pressButton("Discard and continue")

    expect(storage.setItem).not.toHaveBeenCalled()
  })
})

describe("a failed write", () => {
  async function addMemoWithFailingWrite() {
    const services = await renderApp({ places: [HOME] })
    services.storage.failingWriteKeys.add("memos")
    await addMemo("Buy milk")
    return services
  }

  it("closes the editor, lists the memo and keeps showing 'Not saved'", async () => {
    await addMemoWithFailingWrite()

    await advanceTime(60_000)

    expect(getMemoTexts()).toEqual(["Buy milk"])
    expect(screen.getByText("Not saved")).toBeOnTheScreen()
  })

  it("saves the memo and removes the notice on Retry", async () => {
    const { storage } = await addMemoWithFailingWrite()
    storage.failingWriteKeys.clear()

    await pressButton("Retry")

    expect(screen.queryByText("Not saved")).toBeNull()
    expect(await storage.getStoredValue("memos")).toContain("Buy milk")
  })
})

it("refuses a memo beyond the size limit inline and keeps its draft", async () => {
  await renderApp({ places: [HOME], memos: createMemosAtSizeLimit() })

  await addMemo("買".repeat(1_000))

  expect(screen.getByText(/no room for this/)).toBeOnTheScreen()
  expect(screen.getByLabelText("Memo")).toHaveDisplayValue("買".repeat(1_000))
})
