import { compareTimestamps } from "@/lib/records/fields"

import type { Memo } from "./memo"

type PartitionedMemos = { openMemos: Memo[]; doneMemos: Memo[] }

/** Newest first. The store keeps its memos in this order, so that no list has to sort by it. */
export function sortMemosByCreatedAt(memos: Memo[]): Memo[] {
  return [...memos].sort((first, second) => compareTimestamps(second.createdAt, first.createdAt))
}

/** Most recently done first. */
export function sortMemosByDoneAt(memos: Memo[]): Memo[] {
  return [...memos].sort((first, second) =>
    compareTimestamps(second.doneAt ?? second.createdAt, first.doneAt ?? first.createdAt)
  )
}

/** A memo in recentlyDoneMemoIds counts as open, so that its row keeps its index. */
export function partitionMemos(memos: Memo[], recentlyDoneMemoIds: string[]): PartitionedMemos {
  const openMemos: Memo[] = []
  const doneMemos: Memo[] = []
  for (const memo of memos) {
    const isListedAsDone = memo.done && !recentlyDoneMemoIds.includes(memo.id)
    if (isListedAsDone) doneMemos.push(memo)
    else openMemos.push(memo)
  }
  return { openMemos, doneMemos }
}
