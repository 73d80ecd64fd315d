import { screen } from "@testing-library/react-native"
import { describe, expect, it } from "vitest"

import { serializeBackup } from "@/lib/backup/backupFile"
import { createTestMemos, createTestTimestamp, HOME, HOME_MEMO } from "@/test/records"
import { renderApp, restartApp } from "@/test/renderApp"
import { createPickedFile, type TestOptions, type TestServices } from "@/test/testServices"
import { getBadgeCount, getMemoTexts, pressButton } from "@/test/userActions"

const DATA = { places: [HOME], memos: createTestMemos(3, HOME) }
const BACKUP_JSON = serializeBackup(DATA, createTestTimestamp(0))

async function openSettings(options: TestOptions = {}) {
  const services = await renderApp(options)
  await pressButton("Settings")
  return services
}

async function importFile({ fileService }: TestServices, content: string) {
  fileService.pickFile.mockResolvedValue(createPickedFile(content))
  await pressButton("Import backup")
}

describe("export", () => {
  it("shares a file named after the local date", async () => {
    const { fileService } = await openSettings(DATA)

    await pressButton("Export backup")

    expect(fileService.shareFile.mock.lastCall?.[0]).toBe("hereabouts-2026-06-15.json")
  })

  it("reports a failure", async () => {
    const { fileService } = await openSettings(DATA)
    fileService.shareFile.mockRejectedValue(new Error("ENOSPC"))

    await pressButton("Export backup")

    expect(screen.getByText(/Couldn’t export the file/)).toBeOnTheScreen()
  })
})

describe("import", () => {
  it("restores exactly 3 memos after an export, 'Delete all data' and two imports", async () => {
    const services = await openSettings(DATA)
    await pressButton("Export backup")
    const [, json] = services.fileService.shareFile.mock.lastCall!
    await pressButton("Delete all data")
    await pressButton("Settings")

    await importFile(services, json)
    await importFile(services, json)
    await restartApp(services)

    expect(getMemoTexts()).toEqual(["Memo 1", "Memo 2", "Memo 3"])
  })

  it("shows the imported place on Nearby without a restart", async () => {
    await importFile(await openSettings(), BACKUP_JSON)

    await pressButton("Back")

    expect(screen.getByText("Home · 0 m")).toBeOnTheScreen()
  })

  it("confirms with the counts, and changes nothing when declined", async () => {
    const services = await openSettings()
    services.showConfirmation.mockResolvedValue(false)

    await importFile(services, BACKUP_JSON)

    expect(services.showConfirmation.mock.lastCall?.[0].message).toContain("1 place and 3 memos")
    expect(services.storage.setItem).not.toHaveBeenCalled()
  })

  it("shows nothing when the file picker is cancelled", async () => {
    await openSettings()

    await pressButton("Import backup")

    expect(screen.queryByText("Nothing was imported")).toBeNull()
  })

  it.each([
    {
      cause: "another kind of file",
      content: "name,text",
      expectedMessage: /isn’t a Hereabouts backup/,
    },
    { cause: "a cut-off file", content: BACKUP_JSON.slice(0, 300), expectedMessage: /cut off/ },
    {
      cause: "an invalid record",
      content: BACKUP_JSON.replace('"text": "Memo 2"', '"text": 2'),
      expectedMessage: /Memo 2 .* invalid “text”/,
    },
    { cause: "a newer version", content: '{"schemaVersion":2}', expectedMessage: /newer version/ },
    {
      cause: "a file above 10 MB",
      content: BACKUP_JSON.padEnd(10_000_001),
      expectedMessage: /10 MB/,
    },
    {
      cause: "a merge beyond the storage limit",
      content: serializeBackup(
        { places: [HOME], memos: createTestMemos(11_000, HOME) },
        createTestTimestamp(0)
      ),
      expectedMessage: /no room/,
    },
  ])("refuses $cause with its cause and writes nothing", async ({ content, expectedMessage }) => {
    const services = await openSettings({ places: [HOME], memos: [HOME_MEMO] })

    await importFile(services, content)

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen()
    expect(services.storage.setItem).not.toHaveBeenCalled()
  })
})

describe("Delete all data", () => {
  it("removes places and memos, and resets the settings", async () => {
    const services = await openSettings({ ...DATA, settings: { lineCount: 3 } })

    await pressButton("Delete all data")
    await restartApp(services)

    expect(screen.getByText("No places yet")).toBeOnTheScreen()
    expect(getBadgeCount("Memos")).toBeNull()
    await pressButton("Settings")
    expect(screen.getByRole("radio", { name: "2" })).toBeChecked()
  })

  it("removes the temporary copy of the last export", async () => {
    const { fileService } = await openSettings(DATA)

    await pressButton("Delete all data")

    expect(fileService.deleteSharedFiles).toHaveBeenCalledOnce()
  })

  it("writes nothing when the confirmation is declined", async () => {
    const { showConfirmation, storage } = await openSettings(DATA)
    showConfirmation.mockResolvedValue(false)

    await pressButton("Delete all data")

    expect(storage.setItem).not.toHaveBeenCalled()
  })
})
