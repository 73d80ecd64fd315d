import { screen } from "@testing-library/react-native"
import { AccessibilityInfo } from "react-native"
import { expect, it, vi } from "vitest"

import { createTestMemos, HOME } from "@/test/records"
import { advanceTime, renderApp, restartApp } from "@/test/renderApp"
import { getMemoTexts, openTab, pressButton, swipeRow } from "@/test/userActions"

const MEMOS = createTestMemos(3, HOME)

async function renderMemos() {
  const services = await renderApp({ places: [HOME], memos: MEMOS })
  await openTab("Memos")
  return services
}

const deleteMemo = (text: string) => swipeRow(screen.getByText(text))

it("saves a deletion while Undo is still offered", async () => {
  const services = await renderMemos()
  await deleteMemo("Memo 1")

  await restartApp(services)

  expect(getMemoTexts()).toEqual(["Memo 2", "Memo 3"])
})

it("restores both memos unchanged when Undo follows two deletions", async () => {
  const { storage } = await renderMemos()
  await deleteMemo("Memo 1")
  await advanceTime(2_000)
  await deleteMemo("Memo 3")

  await pressButton("Undo")

  expect(JSON.parse((await storage.getStoredValue("memos"))!)).toEqual(MEMOS)
})

it("restarts the timeout on a second deletion", async () => {
  await renderMemos()
  await deleteMemo("Memo 1")
  await advanceTime(4_000)
  await deleteMemo("Memo 2")

  await advanceTime(4_999)

  expect(screen.getByText("2 memos deleted")).toBeOnTheScreen()
})

it("announces the undo bar", async () => {
  const announce = vi.spyOn(AccessibilityInfo, "announceForAccessibility")
  await renderMemos()

  await deleteMemo("Memo 1")

  expect(announce).toHaveBeenCalledWith("Memo deleted")
})

it("keeps the undo bar for 15 s with a screen reader", async () => {
  const { isScreenReaderEnabled } = await renderMemos()
  isScreenReaderEnabled.mockResolvedValue(true)
  await deleteMemo("Memo 1")

  await advanceTime(14_999)
  expect(screen.getByText("Undo")).toBeOnTheScreen()
  await advanceTime(1)
  expect(screen.queryByText("Undo")).toBeNull()
})

it("keeps Undo available while an error toast is shown", async () => {
  const { storage } = await renderMemos()
  storage.failingWriteKeys.add("memos")

  await deleteMemo("Memo 1")

  expect(screen.getByText("Couldn’t save your changes.")).toBeOnTheScreen()
  expect(screen.getByText("Undo")).toBeOnTheScreen()
})

it("removes the undo bar when the memo's place is deleted", async () => {
  await renderMemos()
  await deleteMemo("Memo 1")
  await openTab("Places")

  await swipeRow(screen.getByText("Home"))

  expect(screen.queryByText("Undo")).toBeNull()
})
