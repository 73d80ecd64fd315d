import { expect, test } from "@playwright/test"

import { HOME, HOME_MEMO, OFFICE, OFFICE_MEMO } from "@/test/records"

import { getButton, getDialogButton, openPreview, pickImportFile } from "./previewActions"

const DATA = { places: [HOME, OFFICE], memos: [HOME_MEMO, OFFICE_MEMO] }

test("adds a place at the current position", async ({ page }) => {
  await openPreview(page)

  await getButton(page, "Add this place").click()
  await expect(page.getByRole("textbox")).toHaveValue("Test Street 1")
  await page.getByRole("textbox").fill("Home")
  await getButton(page, "Save").click()

  await expect(page.getByRole("heading", { name: "Home · 0 m" })).toBeVisible()
})

test("adds a memo to the current place", async ({ page }) => {
  await openPreview(page, { places: [HOME] })

  await getButton(page, "Add memo").click()
  await page.getByRole("textbox").fill("Buy milk")
  await getButton(page, "Save").click()

  await expect(page.getByRole("checkbox", { name: "Buy milk" })).toBeVisible()
})

test("asks before discarding an edit", async ({ page }) => {
  await openPreview(page, DATA)
  await getButton(page, HOME_MEMO.text).click()
  await page.getByRole("textbox").fill("Edited")

  await getButton(page, "Cancel").click()
  await getDialogButton(page, "Discard").click()

  await expect(getButton(page, HOME_MEMO.text)).toBeVisible()
})

test("switches Nearby when the position moves to another place", async ({ page }) => {
  await openPreview(page, DATA)
  await expect(getButton(page, HOME_MEMO.text)).toBeVisible()

  await page.evaluate(position => devControls.setPosition(position), OFFICE)

  await expect(page.getByRole("checkbox")).toHaveAccessibleName(OFFICE_MEMO.text)
})

test("keeps a new place and memo after a reload", async ({ page }) => {
  await openPreview(page)
  await getButton(page, "Add this place").click()
  await getButton(page, "Save").click()
  await getButton(page, "Add memo").click()
  await page.getByRole("textbox").fill("Buy milk")
  await getButton(page, "Save").click()
  await getButton(page, "Buy milk").waitFor()

  await page.reload()

  await expect(page.getByRole("heading", { name: "Test Street 1 · 0 m" })).toBeVisible()
  await expect(getButton(page, "Buy milk")).toBeVisible()
})

test("loads the sample data from the control panel", async ({ page }) => {
  await openPreview(page)

  await getButton(page, "Dev controls").click()
  await getButton(page, "Load sample data").click()

  await expect(page.getByText("4 things to do here")).toBeVisible()
})

test("imports a picked backup file", async ({ page }) => {
  await openPreview(page)
  await getButton(page, "Settings").click()

  await pickImportFile(page, "Import backup", JSON.stringify({ schemaVersion: 1, ...DATA }))
  await getDialogButton(page, "Import").click()
  await getButton(page, "Back").click()

  await expect(getButton(page, HOME_MEMO.text)).toBeVisible()
})
