import { expect, test } from "@playwright/test"

import { SAMPLE_DATA } from "@/dev/sampleData"
import { findClippedTexts, openPreview } from "@/e2e/previewActions"
import type { Backup } from "@/lib/backup/backupFile"
import { de } from "@/lib/i18n/locales/de"
import { en } from "@/lib/i18n/locales/en"
import { es } from "@/lib/i18n/locales/es"
import { fr } from "@/lib/i18n/locales/fr"
import { MAX_MEMO_TEXT_LENGTH } from "@/lib/memos/memo"
import { createTestMemos, HOME } from "@/test/records"

import { EDITOR_SCENES } from "./editorScenes"
import { TAB_SCENES } from "./tabScenes"

const ANIMATION_DURATION_MS = 600
const REGULAR = { width: 390, height: 844 }
const NARROW = { width: 320, height: 640 }

/** Home has a 60-character name, a 1,000-character memo and a four-digit memo count. */
const EXTREME_DATA: Backup = {
  places: SAMPLE_DATA.places.map(place =>
    place.name === "Home"
      ? { ...place, name: "Home of the Donaudampfschifffahrtsgesellschaft, second floor" }
      : place
  ),
  memos: [
    ...SAMPLE_DATA.memos.map(memo =>
      memo.text.startsWith("Read")
        ? { ...memo, text: memo.text.padEnd(MAX_MEMO_TEXT_LENGTH, " and more") }
        : memo
    ),
    ...createTestMemos(1_200, { ...HOME, id: "sample-Home" }),
  ],
}

const VARIANTS = [
  { name: "light", viewport: REGULAR, locale: "en-GB", text: en, data: SAMPLE_DATA },
  { name: "dark", viewport: REGULAR, locale: "en-GB", text: en, data: SAMPLE_DATA },
  { name: "narrow-extreme", viewport: NARROW, locale: "en-GB", text: en, data: EXTREME_DATA },
  { name: "narrow-de", viewport: NARROW, locale: "de-DE", text: de, data: SAMPLE_DATA },
  { name: "narrow-es", viewport: NARROW, locale: "es-ES", text: es, data: SAMPLE_DATA },
  { name: "narrow-fr", viewport: NARROW, locale: "fr-FR", text: fr, data: SAMPLE_DATA },
]

for (const { name, viewport, locale, text, data } of VARIANTS) {
  test.describe(name, () => {
    test.use({ viewport, locale, colorScheme: name === "dark" ? "dark" : "light" })

    for (const scene of [...TAB_SCENES, ...EDITOR_SCENES]) {
      test(scene.name, async ({ page }) => {
        await openPreview(page, scene.selectData?.(data) ?? data)
        if (scene.configureFakes) await page.evaluate(scene.configureFakes)
        await page.evaluate(() => {
          devControls.hidePanel()
          devControls.restartApp()
        })
        await scene.navigate?.(page, text)
        await page.waitForTimeout(ANIMATION_DURATION_MS)

        await page.screenshot({ path: `screenshots/${name}/${scene.name}.png` })
        expect(await findClippedTexts(page)).toEqual([])
      })
    }
  })
}
