import type { Page } from "@playwright/test"

import { dragLeft, getButton, getTab, swipeLeft } from "@/e2e/previewActions"
import type { Backup } from "@/lib/backup/backupFile"
import type { Catalog } from "@/lib/i18n/locales/en"

import type { Scene } from "./sceneTypes"

const selectNothing = (): Partial<Backup> => ({})

const selectDoneMemos = ({ places, memos }: Backup): Backup => ({
  places,
  memos: memos.filter(memo => memo.done),
})

const openMemos = (page: Page, text: Catalog): Promise<void> =>
  getTab(page, text.tabs.Memos).click()

const openPlaces = (page: Page, text: Catalog): Promise<void> =>
  getTab(page, text.tabs.Places).click()

async function failRefresh(page: Page, text: Catalog): Promise<void> {
  await getButton(page, text.position.refresh).waitFor()
  await page.evaluate(() => devControls.setLocationMode("error"))
  await getButton(page, text.position.refresh).click()
}

export const TAB_SCENES: Scene[] = [
  { name: "nearby" },
  { name: "nearby-chip", navigate: page => page.getByRole("radio").nth(1).click() },
  {
    name: "nearby-all-done",
    selectData: selectDoneMemos,
    navigate: page => page.locator("[aria-expanded]").click(),
  },
  {
    name: "nearby-approximate",
    configureFakes: () =>
      devControls.setPosition({ latitude: 48.77816, longitude: 11, accuracyM: 350 }),
  },
  { name: "nearby-no-places", selectData: selectNothing },
  { name: "nearby-locating", configureFakes: () => devControls.setLocationMode("timeout") },
  {
    name: "nearby-out-of-range",
    configureFakes: () => devControls.setPosition({ latitude: 47.973, longitude: 11 }),
  },
  {
    name: "nearby-approximate-only",
    configureFakes: () => {
      devControls.setApproximateOnly(true)
      devControls.setPosition({ latitude: 47.973, longitude: 11, accuracyM: 3000 })
    },
  },
  { name: "nearby-denied", configureFakes: () => devControls.setPermission("denied") },
  { name: "nearby-unavailable", configureFakes: () => devControls.setLocationMode("error") },
  { name: "nearby-services-off", configureFakes: () => devControls.setLocationMode("disabled") },
  { name: "nearby-last-seen", navigate: failRefresh },
  { name: "memos", navigate: openMemos },
  {
    name: "memos-swipe-and-undo",
    navigate: async (page, text) => {
      await openMemos(page, text)
      await swipeLeft(page, getButton(page, /^Water/))
      await dragLeft(page, getButton(page, /^Read/), 110)
    },
  },
  {
    name: "memos-search",
    navigate: async (page, text) => {
      await openMemos(page, text)
      await page.getByRole("searchbox").fill("the c")
    },
  },
  {
    name: "memos-no-matches",
    navigate: async (page, text) => {
      await openMemos(page, text)
      await page.getByRole("searchbox").fill("zebra")
    },
  },
  {
    name: "memos-none-open",
    selectData: selectDoneMemos,
    navigate: async (page, text) => {
      await openMemos(page, text)
      await page.getByRole("radio", { name: text.memos.filterOpen }).click()
    },
  },
  {
    name: "memos-no-place",
    selectData: ({ places, memos }) => ({ places: places.slice(1), memos }),
    navigate: openMemos,
  },
  { name: "memos-empty", selectData: selectNothing, navigate: openMemos },
  { name: "places", navigate: openPlaces },
  {
    name: "places-delete",
    navigate: async (page, text) => {
      await openPlaces(page, text)
      await swipeLeft(page, getButton(page, /^Home/))
    },
  },
  { name: "places-empty", selectData: selectNothing, navigate: openPlaces },
  { name: "storage-read-failed", configureFakes: () => devControls.setStorageMode("readError") },
  {
    name: "storage-newer-version",
    configureFakes: () => devControls.setStorageMode("newerVersion"),
  },
  {
    name: "storage-invalid-data",
    configureFakes: () => devControls.setStorageMode("invalidRecord"),
  },
  {
    name: "storage-not-saved",
    configureFakes: () => devControls.setStorageMode("writeError"),
    navigate: page => page.getByRole("checkbox").first().click(),
  },
]
