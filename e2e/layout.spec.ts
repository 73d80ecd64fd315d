import { expect, type Page, test } from "@playwright/test"

import { SAMPLE_DATA } from "@/dev/sampleData"
import { createTestMemo, createTestMemos, HOME } from "@/test/records"

import { getButton, getTab, openPreview } from "./previewActions"

const BODY_LINE_HEIGHT = 23
const MIN_TARGET_SIZE = 44

for (const lineCount of [2, 3] as const) {
  test(`cuts a long memo to ${lineCount} lines`, async ({ page }) => {
    const memo = createTestMemo("A long memo. ".repeat(40).trim(), HOME)
    await openPreview(page, { places: [HOME], memos: [memo], settings: { lineCount } })

    const box = await page.getByText(memo.text).boundingBox()

    expect(box?.height).toBe(lineCount * BODY_LINE_HEIGHT)
  })
}

test("scrolls the last row clear of the add button", async ({ page }) => {
  await openPreview(page, { places: [HOME], memos: createTestMemos(20, HOME) })
  await getButton(page, "Memo 1").hover()
  const addButtonBox = await getButton(page, "Add memo").boundingBox()

  await expect(async () => {
    await page.mouse.wheel(0, 2_000)
    const rowBox = await getButton(page, "Memo 20").boundingBox()
    expect(rowBox!.y + rowBox!.height).toBeLessThan(addButtonBox!.y)
  }).toPass()
})

test("scrolls the list to its top on a press of the active tab", async ({ page }) => {
  await openPreview(page, { places: [HOME], memos: createTestMemos(30, HOME) })
  await getButton(page, "Memo 1").hover()
  await page.mouse.wheel(0, 2_000)
  await expect(getButton(page, "Memo 30")).toBeInViewport()

  await getTab(page, "Nearby").click()

  await expect(getButton(page, "Memo 1")).toBeInViewport()
})

test("keeps the rows of a covered list bounded", async ({ page }) => {
  await openPreview(page, { places: [HOME], memos: createTestMemos(5_000, HOME) })
  await getButton(page, "Memo 1").click()

  await page.getByRole("textbox").fill("Edited")

  expect(await page.locator("[role=checkbox]").count()).toBeLessThan(60)
})

test("applies the dark theme setting over a light system theme", async ({ page }) => {
  await openPreview(page, { settings: { theme: "dark" } })

  await expect(page.getByRole("heading", { name: "Nearby" })).toHaveCSS(
    "color",
    "rgb(246, 246, 248)"
  )
})

const SCREEN_OPENERS: Record<string, (page: Page) => Promise<void>> = {
  Nearby: page => getButton(page, "Done (2)").click(),
  Memos: page => getTab(page, "Memos").click(),
  "Edit memo": page => getButton(page, "Descale the kettle").click(),
  "Edit place": async page => {
    await getTab(page, "Places").click()
    await getButton(page, /^Home/).click()
  },
  Settings: page => getButton(page, "Settings").click(),
}

for (const [title, openScreen] of Object.entries(SCREEN_OPENERS)) {
  test(`has 44-point targets on ${title} at 320 points wide`, async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 640 })
    await openPreview(page, SAMPLE_DATA)
    await page.evaluate(() => devControls.hidePanel())
    await openScreen(page)
    await page.getByRole("heading", { name: title }).waitFor()

    const roles = ["button", "checkbox", "radio", "switch", "tab", "textbox", "searchbox"] as const
    const sizes = await Promise.all(
      roles.map(role =>
        page
          .getByRole(role)
          .evaluateAll(controls =>
            controls.map(control => Math.min(control.clientWidth, control.clientHeight))
          )
      )
    )

    expect(Math.min(...sizes.flat())).toBeGreaterThanOrEqual(MIN_TARGET_SIZE)
  })
}
