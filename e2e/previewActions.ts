import type { Locator, Page } from "@playwright/test"

import type { Memo } from "@/lib/memos/memo"
import type { Place } from "@/lib/places/place"
import type { Settings } from "@/lib/settings/settings"

type InitialData = { places?: Place[]; memos?: Memo[]; settings?: Partial<Settings> }

/** Writes data to the storage behind AsyncStorage, from a page that does not run the app. */
export async function seedStorage(page: Page, data: InitialData): Promise<void> {
  await page.goto("/metadata.json")
  const entries = Object.entries({ ...data, schemaVersion: 1 }).map(
    ([key, value]) => [key, JSON.stringify(value)] as const
  )
  await page.evaluate(pairs => {
    localStorage.clear()
    for (const [key, value] of pairs) localStorage.setItem(key, value)
  }, entries)
}

export async function openPreview(page: Page, data: InitialData = {}): Promise<void> {
  await seedStorage(page, data)
  await page.goto("/")
  await page.getByRole("tablist").waitFor()
}

export function getTab(page: Page, name: string): Locator {
  return page.getByRole("tab", { name })
}

/** Role queries skip the inactive screens, which stay mounted. */
export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole("button", { name, exact: true })
}

export function getDialogButton(page: Page, name: string): Locator {
  return page.getByRole("dialog").getByRole("button", { name, exact: true })
}

/** Drags row to the left and keeps the pointer down. */
export async function dragLeft(page: Page, row: Locator, distance: number): Promise<void> {
  await row.hover()
  const box = await row.boundingBox()
  if (!box) throw new Error("row has no bounding box")
  const startX = box.x + box.width - 30
  const y = box.y + box.height / 2
  await page.mouse.move(startX, y)
  await page.mouse.down()
  await page.mouse.move(startX - distance, y, { steps: 12 })
}

export async function swipeLeft(page: Page, row: Locator, distance = 160): Promise<void> {
  await dragLeft(page, row, distance)
  await page.mouse.up()
}

export async function pickImportFile(page: Page, label: string, content: string): Promise<void> {
  const fileChooser = page.waitForEvent("filechooser")
  await getButton(page, label).click()
  await (
    await fileChooser
  ).setFiles({ name: "backup.json", mimeType: "application/json", buffer: Buffer.from(content) })
}

/** Returns each text that overflows its box or the window, apart from deliberately cut lines. */
export function findClippedTexts(page: Page): Promise<string[]> {
  return page.evaluate(() =>
    Array.from(document.querySelectorAll<HTMLElement>("div[dir], h1"))
      .filter(element => {
        if (element.closest("[aria-hidden=true]")) return false
        // The place chips scroll sideways.
        const group = element.closest("[role=radiogroup]")
        if (group && getComputedStyle(group).overflowX === "auto") return false
        if (getComputedStyle(element).textOverflow === "ellipsis") return false
        const { left, right } = element.getBoundingClientRect()
        return element.scrollWidth > element.clientWidth + 1 || left < 0 || right > innerWidth
      })
      .map(element => element.innerText)
  )
}
