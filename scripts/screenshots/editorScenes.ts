import type { Page } from "@playwright/test"

import { getButton, getTab, pickImportFile } from "@/e2e/previewActions"
import type { Catalog } from "@/lib/i18n/locales/en"

import type { Scene } from "./sceneTypes"

async function openNewPlace(page: Page, text: Catalog): Promise<void> {
  await getTab(page, text.tabs.Places).click()
  await getButton(page, text.places.add).click()
}

async function openHomePlace(page: Page, text: Catalog): Promise<void> {
  await getTab(page, text.tabs.Places).click()
  await getButton(page, /^Home/).click()
}

function createImportScene(name: string, content: string): Scene {
  return {
    name,
    navigate: async (page, text) => {
      await getButton(page, text.settings.title).click()
      await pickImportFile(page, text.backup.import, content)
    },
  }
}

export const EDITOR_SCENES: Scene[] = [
  { name: "memo-new", navigate: (page, text) => getButton(page, text.memos.add).click() },
  { name: "memo-edit", navigate: page => getButton(page, /^Read/).click() },
  {
    name: "memo-errors",
    selectData: () => ({}),
    navigate: async (page, text) => {
      await getTab(page, text.tabs.Memos).click()
      await getButton(page, text.memos.add).click()
      await page.getByRole("textbox").fill("Far too long. ".repeat(75))
      await getButton(page, text.common.save).click()
    },
  },
  { name: "place-new", navigate: openNewPlace },
  {
    name: "place-no-suggestion",
    configureFakes: () => devControls.setGeocoderMode("offline"),
    navigate: openNewPlace,
  },
  {
    name: "place-locating",
    configureFakes: () => devControls.setLocationMode("timeout"),
    navigate: openNewPlace,
  },
  {
    name: "place-failed",
    configureFakes: () => devControls.setLocationMode("error"),
    navigate: openNewPlace,
  },
  {
    name: "place-denied",
    configureFakes: () => devControls.setPermission("denied"),
    navigate: openNewPlace,
  },
  { name: "place-edit", navigate: openHomePlace },
  {
    name: "place-errors",
    configureFakes: () =>
      devControls.setPosition({ latitude: 48.018, longitude: 11, accuracyM: 350 }),
    navigate: async (page, text) => {
      await openHomePlace(page, text)
      await getButton(page, text.placeEditor.updatePosition).click()
      await page.getByRole("textbox").fill("bakery")
      await getButton(page, text.common.save).click()
    },
  },
  { name: "settings", navigate: (page, text) => getButton(page, text.settings.title).click() },
  {
    name: "settings-language",
    navigate: async (page, text) => {
      await getButton(page, text.settings.title).click()
      await page.getByRole("button", { name: text.settings.language }).click()
    },
  },
  createImportScene("settings-import", '{"schemaVersion":1,"places":[],"memos":[]}'),
  createImportScene("settings-import-refused", '{"schemaVersion":1,"places":['),
  {
    name: "crash",
    navigate: async (page, text) => {
      await getTab(page, text.tabs.Places).click()
      await getButton(page, /^Home/).waitFor()
      // The place editor normalizes names, so it throws while rendering.
      await page.evaluate("delete String.prototype.normalize")
      await getButton(page, /^Home/).click()
    },
  },
]
