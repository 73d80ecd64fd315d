import { screen } from "@testing-library/react-native"
import { impactAsync, performAndroidHapticsAsync } from "expo-haptics"
import { Platform } from "react-native"
import { expect, it } from "vitest"

import { RECENTLY_DONE_TIMEOUT_MS } from "@/lib/store/memosSlice"
import { createTestMemos, DONE_HOME_MEMO, HOME, HOME_MEMO } from "@/test/records"
import { advanceTime, renderApp } from "@/test/renderApp"
import { getBadgeCount, getMemoTexts, pressButton, pressCheckbox } from "@/test/userActions"

const DATA = { places: [HOME], memos: [HOME_MEMO, DONE_HOME_MEMO] }

it("draws a toggle before its write finishes", async () => {
  const { storage } = await renderApp(DATA)
  storage.setItem.mockReturnValue(new Promise(() => {}))

  await pressCheckbox(HOME_MEMO.text)

  expect(screen.getByRole("checkbox", { name: HOME_MEMO.text })).toBeChecked()
  expect(getBadgeCount("Nearby")).toBeNull()
})

it("gives haptic feedback on a toggle", async () => {
  await renderApp(DATA)

  await pressCheckbox(HOME_MEMO.text)

  expect(Platform.OS === "ios" ? impactAsync : performAndroidHapticsAsync).toHaveBeenCalledOnce()
})

it("moves a checked row to Done after the timeout", async () => {
  await renderApp(DATA)
  await pressCheckbox(HOME_MEMO.text)

  await advanceTime(RECENTLY_DONE_TIMEOUT_MS)

  expect(getMemoTexts()).toEqual([])
  expect(screen.getByText("Done (2)")).toBeOnTheScreen()
})

it("keeps a row open when its toggle is reversed within the timeout", async () => {
  await renderApp(DATA)
  await pressCheckbox(HOME_MEMO.text)
  await advanceTime(RECENTLY_DONE_TIMEOUT_MS - 1)

  await pressCheckbox(HOME_MEMO.text)
  await advanceTime(RECENTLY_DONE_TIMEOUT_MS)

  expect(screen.getByRole("checkbox", { name: HOME_MEMO.text })).not.toBeChecked()
})

it("reads 'All done here' for a place with only done memos", async () => {
  await renderApp({ places: [HOME], memos: [DONE_HOME_MEMO] })

  expect(screen.getByText("All done here")).toBeOnTheScreen()
})

it("lists the done memos once their group is expanded", async () => {
  await renderApp(DATA)

  await pressButton("Done (1)")

  expect(getMemoTexts()).toEqual([HOME_MEMO.text, DONE_HOME_MEMO.text])
})

it("deletes only the done memos on 'Clear done'", async () => {
  await renderApp(DATA)
  await pressButton("Done (1)")

  await pressButton("Clear done")

  expect(getMemoTexts()).toEqual([HOME_MEMO.text])
  expect(getBadgeCount("Memos")).toBe(1)
})

it("restores the cleared memos on Undo", async () => {
  await renderApp(DATA)
  await pressButton("Done (1)")
  await pressButton("Clear done")

  await pressButton("Undo")

  expect(screen.getByRole("checkbox", { name: DONE_HOME_MEMO.text })).toBeChecked()
})

it("sets the shown place on '+' also when preselection is manual", async () => {
  await renderApp({ ...DATA, settings: { preselect: "manual" } })

  await pressButton("Add memo")

  expect(screen.getByRole("radio", { name: "Home" })).toBeChecked()
})

it("mounts a bounded number of rows for 5,000 memos", async () => {
  await renderApp({ places: [HOME], memos: createTestMemos(5_000, HOME) })

  expect(getMemoTexts()).toContain("Memo 1")
  expect(getMemoTexts().length).toBeLessThan(40)
})
