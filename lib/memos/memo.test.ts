import { expect, it } from "vitest"

import { createTestTimestamp, DONE_HOME_MEMO, HOME_MEMO } from "@/test/records"

import { updateMemo } from "./memo"

const NOW = createTestTimestamp(9)

it("sets doneAt when a memo becomes done", () => {
  expect(updateMemo(HOME_MEMO, { done: true }, NOW)).toMatchObject({ doneAt: NOW, updatedAt: NOW })
})

it("clears doneAt when a memo is reopened", () => {
  expect(updateMemo(DONE_HOME_MEMO, { done: false }, NOW).doneAt).toBeNull()
})

it("keeps doneAt when a done memo is edited", () => {
  expect(updateMemo(DONE_HOME_MEMO, { text: "Edited", done: true }, NOW).doneAt).toBe(
    DONE_HOME_MEMO.doneAt
  )
})
