import { expect, type Page, test } from "@playwright/test"

import { createTestMemos, HOME } from "@/test/records"

import { getButton, getDialogButton, getTab, openPreview, swipeLeft } from "./previewActions"

const MEMOS_TAB_LEFT_EDGE = 16

async function openTabWithMemos(page: Page, tabName: string) {
  await openPreview(page, { places: [HOME], memos: createTestMemos(30, HOME) })
  await getTab(page, tabName).click()
}

test("deletes a swiped memo without opening the editor", async ({ page }) => {
  await openTabWithMemos(page, "Memos")

  await swipeLeft(page, getButton(page, "Memo 1"))

  await expect(getTab(page, "Memos")).toHaveAccessibleName("Memos, 29 memos")
  await expect(page.getByText("Edit memo")).toBeHidden()
})

test("restores a swiped memo at the top on Undo", async ({ page }) => {
  await openTabWithMemos(page, "Memos")
  await swipeLeft(page, getButton(page, "Memo 1"))

  await getButton(page, "Undo").click()

  await expect(page.getByRole("checkbox", { name: "Memo 1", exact: true })).toBeInViewport({
    ratio: 1,
  })
})

test("neither deletes nor opens a memo after a short swipe", async ({ page }) => {
  await openTabWithMemos(page, "Memos")

  await swipeLeft(page, getButton(page, "Memo 1"), 30)

  await expect(page.getByRole("checkbox", { name: "Memo 1", exact: true })).toBeInViewport({
    ratio: 1,
  })
  await expect(page.getByText("Edit memo")).toBeHidden()
})

test("leaves no recycled row open or deleted after a swipe and a scroll", async ({ page }) => {
  await openTabWithMemos(page, "Memos")
  await swipeLeft(page, getButton(page, "Memo 1"))

  await page.mouse.wheel(0, 2_000)
  await expect(getButton(page, "Memo 30")).toBeInViewport()

  const leftEdges = await page
    .getByRole("checkbox")
    .evaluateAll(rows => rows.map(row => row.getBoundingClientRect().left))
  expect(new Set(leftEdges)).toEqual(new Set([MEMOS_TAB_LEFT_EDGE]))
  await expect(getTab(page, "Memos")).toHaveAccessibleName("Memos, 29 memos")
})

test("deletes a swiped place after the confirmation", async ({ page }) => {
  await openTabWithMemos(page, "Places")

  await swipeLeft(page, getButton(page, /^Home/))
  await getDialogButton(page, "Delete").click()

  await expect(page.getByText("Stand somewhere useful and add it.")).toBeVisible()
})

test("closes a swiped place's row when the confirmation is cancelled", async ({ page }) => {
  await openTabWithMemos(page, "Places")
  await swipeLeft(page, getButton(page, /^Home/))

  await getDialogButton(page, "Cancel").click()

  await expect(getButton(page, /^Home/)).toBeInViewport({ ratio: 1 })
})
