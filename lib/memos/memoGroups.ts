import type { Place } from "@/lib/places/place"

import type { Memo } from "./memo"

export type MemoGroup = { memos: Memo[]; openCount: number }

/** Keyed by place id. The key null holds the memos whose place does not exist. */
export type MemoGroups = ReadonlyMap<string | null, MemoGroup>

const EMPTY_GROUP: MemoGroup = { memos: [], openCount: 0 }

/** Keeps the order of memos within each group. */
export function groupMemosByPlace(memos: Memo[], places: Place[]): MemoGroups {
  const groupWithoutPlace: MemoGroup = { memos: [], openCount: 0 }
  const groups = new Map<string | null, MemoGroup>([[null, groupWithoutPlace]])
  for (const place of places) groups.set(place.id, { memos: [], openCount: 0 })

  for (const memo of memos) {
    const group = groups.get(memo.placeId) ?? groupWithoutPlace
    group.memos.push(memo)
    if (!memo.done) group.openCount++
  }
  return groups
}

export function getMemoGroup(groups: MemoGroups, placeId: string | null): MemoGroup {
  return groups.get(placeId) ?? EMPTY_GROUP
}
