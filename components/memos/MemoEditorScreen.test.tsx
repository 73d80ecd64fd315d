import { screen } from "@testing-library/react-native"
import { describe, expect, it } from "vitest"

import { createTestMemos, HOME, HOME_MEMO, OFFICE } from "@/test/records"
import { renderApp, restartApp } from "@/test/renderApp"
import {
  addMemo,
  dismissScreen,
  getBadgeCount,
  getMemoTexts,
  pressButton,
  pressButtonTwice,
  pressRadio,
  pressSwitch,
  typeText,
} from "@/test/userActions"

const DATA = { places: [HOME, OFFICE], memos: [HOME_MEMO] }

describe("saving", () => {
  it("lists a new memo first, trimmed, after a restart", async () => {
    const services = await renderApp(DATA)
    await addMemo("  Buy milk\n")

    await restartApp(services)

    expect(getMemoTexts()).toEqual(["Buy milk", HOME_MEMO.text])
  })

  it("creates one memo on a double tap", async () => {
    await renderApp({ places: [HOME] })
    await pressButton("Add memo")
    await typeText("Memo", "Buy milk")

    await pressButtonTwice("Save")

    expect(getBadgeCount("Memos")).toBe(1)
  })

  it("moves no row when a memo is edited", async () => {
    const services = await renderApp({ places: [HOME], memos: createTestMemos(3, HOME) })
    await pressButton("Memo 2")
    await typeText("Memo", "Edited")
    await pressButton("Save")

    await restartApp(services)

    expect(getMemoTexts()).toEqual(["Memo 1", "Edited", "Memo 3"])
  })

  it("moves a memo to the picked place", async () => {
    await renderApp(DATA)
    await pressButton(HOME_MEMO.text)

    await pressRadio("Office")
    await pressButton("Save")

    expect(screen.getByText("No memos here yet")).toBeOnTheScreen()
  })

  it("marks a memo as done with the switch", async () => {
    await renderApp(DATA)
    await pressButton(HOME_MEMO.text)

    await pressSwitch("Done")
    await pressButton("Save")

    expect(screen.getByText("Done (1)")).toBeOnTheScreen()
  })
})

describe("validation", () => {
  it("refuses blank text", async () => {
    await renderApp(DATA)

    await addMemo(" \n ")

    expect(screen.getByText("Write something first")).toBeOnTheScreen()
  })

  it("accepts 1,000 code points that take 2,000 UTF-16 units", async () => {
    await renderApp({ places: [HOME] })

    await addMemo("😀".repeat(1_000))

    expect(getBadgeCount("Memos")).toBe(1)
  })

  it("refuses 1,001 characters without cutting the input", async () => {
    await renderApp(DATA)

    await addMemo("a".repeat(1_001))

    expect(screen.getByText("A memo can have up to 1,000 characters")).toBeOnTheScreen()
    expect(screen.getByLabelText("Memo")).toHaveDisplayValue("a".repeat(1_001))
  })

  it("shows a counter near the limit", async () => {
    await renderApp(DATA)
    await pressButton("Add memo")

    await typeText("Memo", "a".repeat(950))

    expect(screen.getByText("950 / 1,000")).toBeOnTheScreen()
  })
})

describe("deleting", () => {
  it.each([
    { isConfirmed: true, expectedCount: 0 },
    { isConfirmed: false, expectedCount: 1 },
  ])(
    "keeps $expectedCount memos when isConfirmed=$isConfirmed",
    async ({ isConfirmed, expectedCount }) => {
      const services = await renderApp(DATA)
      services.showConfirmation.mockResolvedValue(isConfirmed)
      await pressButton(HOME_MEMO.text)

      await pressButton("Delete memo")
      await restartApp(services)

      expect(getMemoTexts()).toHaveLength(expectedCount)
    }
  )
})

describe("leaving", () => {
  it("closes without a prompt when nothing was edited", async () => {
    const { showConfirmation } = await renderApp(DATA)
    await pressButton(HOME_MEMO.text)

    await pressButton("Cancel")

    expect(showConfirmation).not.toHaveBeenCalled()
    expect(screen.queryByText("Edit memo")).toBeNull()
  })

  it("drops the edit when the user confirms 'Discard changes?'", async () => {
    const { showConfirmation } = await renderApp(DATA)
    await pressButton(HOME_MEMO.text)
    await typeText("Memo", "Edited")

    await pressButton("Cancel")

    expect(showConfirmation.mock.lastCall?.[0].title).toBe("Discard changes?")
    expect(getMemoTexts()).toEqual([HOME_MEMO.text])
  })

  it("keeps the draft when the user declines to discard it", async () => {
    const { showConfirmation } = await renderApp(DATA)
    showConfirmation.mockResolvedValue(false)
    await pressButton(HOME_MEMO.text)
    await typeText("Memo", "Edited")

    await pressButton("Cancel")

    expect(screen.getByLabelText("Memo")).toHaveDisplayValue("Edited")
  })

  it("asks before the platform's own dismissal discards an edit", async () => {
    const { showConfirmation } = await renderApp(DATA)
    await pressButton(HOME_MEMO.text)
    await typeText("Memo", "Edited")

    await dismissScreen("Edit memo")

    expect(showConfirmation.mock.lastCall?.[0].title).toBe("Discard changes?")
  })
})
