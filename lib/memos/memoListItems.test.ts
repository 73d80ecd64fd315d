import { expect, it } from "vitest"

import { createTestMemo, createTestTimestamp, HOME, HOME_MEMO } from "@/test/records"

import { createPlaceListItems } from "./memoListItems"

const MEMOS = [
  createTestMemo("Done earlier", HOME, { done: true, doneAt: createTestTimestamp(1) }),
  createTestMemo("Done later", HOME, { done: true, doneAt: createTestTimestamp(2) }),
  HOME_MEMO,
]

function getLabels(recentlyDoneMemoIds: string[]) {
  const items = createPlaceListItems({
    memos: MEMOS,
    color: "teal",
    recentlyDoneMemoIds,
    isDoneExpanded: true,
  })
  return items.map(item => (item.type === "memo" ? item.memo.text : item.type))
}

it("lists done memos after the open ones, most recently done first", () => {
  expect(getLabels([])).toEqual([HOME_MEMO.text, "doneHeader", "Done later", "Done earlier"])
})

it("keeps a recently done memo among the open ones", () => {
  expect(getLabels(["memo-Done later"])).toEqual([
    "Done later",
    HOME_MEMO.text,
    "doneHeader",
    "Done earlier",
  ])
})
