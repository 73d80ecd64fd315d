import { expect, it } from "vitest"

import { resolveLocale } from "./resolveLocale"

const ITALIAN = { languageCode: "it", regionCode: "CH" }
const GERMAN = { languageCode: "de", regionCode: "CH" }

it("takes the first supported device language, with its region", () => {
  expect(resolveLocale("system", [ITALIAN, GERMAN])).toBe("de-CH")
})

it("falls back to English when no device language is supported", () => {
  expect(resolveLocale("system", [ITALIAN])).toBe("en")
})

it("prefers the setting to the device language", () => {
  expect(resolveLocale("fr", [GERMAN])).toBe("fr")
})
