import { expect, it } from "vitest"

import { HOME } from "@/test/records"

import { fetchNameSuggestion } from "./geocoder"

it("cuts a suggestion to 60 code points", async () => {
  const geocoder = { suggestName: async () => "😀".repeat(61) }

  expect(await fetchNameSuggestion(geocoder, HOME)).toBe("😀".repeat(60))
})

it("resolves to null for a blank suggestion", async () => {
  expect(await fetchNameSuggestion({ suggestName: async () => " " }, HOME)).toBeNull()
})
