import { expect, it } from "vitest"

import { createTestMemo, HOME } from "@/test/records"

import { searchMemos } from "./search"

const MEMO = createTestMemo("Crème brûlée (2) from the Straße", HOME)

it.each([
  ["CREME brulee", true],
  ["strasse", true],
  ["cafe crème", true],
  ["(2)", true],
  ["creme tea", false],
  [".*", false],
])("matches the query %j: %s", (query, isMatchExpected) => {
  expect(searchMemos([MEMO], "Café", query)).toEqual(isMatchExpected ? [MEMO] : [])
})
