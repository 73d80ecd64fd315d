import { expect, it, vi } from "vitest"

import { createI18n } from "./createI18n"
import { de } from "./locales/de"
import { en } from "./locales/en"
import { es } from "./locales/es"
import { fr } from "./locales/fr"

// Hermes has no Intl.PluralRules, so these tests must run on the polyfill.
vi.hoisted(() => Reflect.deleteProperty(Intl, "PluralRules"))

function listPlaceholders(entry: object | string): unknown {
  if (typeof entry === "string") return new Set(entry.match(/{{.*?}}/g))
  return Object.fromEntries(
    Object.entries(entry).map(([key, value]) => [key, listPlaceholders(value)])
  )
}

it.each([
  ["en", 0, "0 memos"],
  ["en", 1, "1 memo"],
  ["de-AT", 2, "2 Memos"],
  ["de", 5_000, "5.000 Memos"],
  ["es", 1, "1 nota"],
  ["fr", 0, "0 mémo"],
  ["fr", 2, "2 mémos"],
])("pluralizes in %s count=%i as %s", (locale, count, expectedText) => {
  expect(createI18n(locale).t("common.memoCount", { count })).toBe(expectedText)
})

it.each(["<b>Tom & Jerry's</b>", "$t(common.save)", "{{distance}}", "$& $1"])(
  "inserts the name %j as literal text",
  name => {
    expect(createI18n("en").t("nearby.closest", { name, distance: "5 m" })).toBe(
      `The closest is ${name}, 5 m away.`
    )
  }
)

it.each(Object.entries({ de, es, fr }))("uses the English placeholders in %s", (_, catalog) => {
  expect(listPlaceholders(catalog)).toEqual(listPlaceholders(en))
})
