import { v4 as createUuid } from "uuid"

import { createMemo, type Memo, type MemoDraft, updateMemo } from "@/lib/memos/memo"
import { sortMemosByCreatedAt } from "@/lib/memos/memoOrder"
import { createTimestamp } from "@/lib/records/fields"
import { growsBeyondSizeLimit } from "@/lib/storage/sizeLimit"

import type { AppStore, Refusal } from "./appState"
import { selectIsReadOnly } from "./selectors"

export const RECENTLY_DONE_TIMEOUT_MS = 700

export type MemosSlice = {
  /** Memos that undoDelete restores. They are already removed from the storage. */
  deletedMemos: Memo[]
  /** Memos that were just marked as done, and that lists still show among the open memos. */
  recentlyDoneMemoIds: string[]
  /** Creates a memo if memoId is undefined. */
  saveMemo: (draft: MemoDraft, memoId?: string) => Refusal | null
  toggleMemoDone: (memoId: string) => void
  /** Returns false if the store is read-only. */
  deleteMemos: (memoIds: string[]) => boolean
  undoDelete: () => void
  clearDeletedMemos: () => void
}

export function createMemosSlice({ getState, setState }: AppStore): MemosSlice {
  let recentlyDoneTimer: ReturnType<typeof setTimeout> | undefined

  /** All memos share one timer, so that no row moves between consecutive toggles. */
  function markRecentlyDone(memoId: string): void {
    setState(state => ({ recentlyDoneMemoIds: [...state.recentlyDoneMemoIds, memoId] }))
    clearTimeout(recentlyDoneTimer)
    recentlyDoneTimer = setTimeout(
      () => setState({ recentlyDoneMemoIds: [] }),
      RECENTLY_DONE_TIMEOUT_MS
    )
  }

  return {
    deletedMemos: [],
    recentlyDoneMemoIds: [],

    saveMemo(draft, memoId) {
      const { memos, places, deletedMemos, commitChanges } = getState()
      if (selectIsReadOnly(getState())) return "readOnly"
      if (!places.some(place => place.id === draft.placeId)) {
        throw new Error(`memo.placeId=${draft.placeId} does not reference an existing place`)
      }

      const now = createTimestamp()
      const nextMemos = memoId
        ? memos.map(memo => (memo.id === memoId ? updateMemo(memo, draft, now) : memo))
        : sortMemosByCreatedAt([createMemo(createUuid(), draft, now), ...memos])
      const changesOnlyDone = memos.some(
        memo => memo.id === memoId && memo.text === draft.text && memo.placeId === draft.placeId
      )
      // deletedMemos count toward the limit, so that undoDelete cannot exceed it.
      if (
        !changesOnlyDone &&
        growsBeyondSizeLimit(memos.concat(deletedMemos), nextMemos.concat(deletedMemos))
      ) {
        return "sizeLimit"
      }
      commitChanges({ memos: nextMemos })
      return null
    },

    toggleMemoDone(memoId) {
      const { memos, commitChanges } = getState()
      const index = memos.findIndex(memo => memo.id === memoId)
      const memo = memos[index]
      if (!memo) return
      const toggledMemo = updateMemo(memo, { done: !memo.done }, createTimestamp())
      const isCommitted = commitChanges({ memos: memos.with(index, toggledMemo) })
      if (isCommitted && toggledMemo.done) markRecentlyDone(memoId)
    },

    deleteMemos(memoIds) {
      const { memos, deletedMemos, commitChanges } = getState()
      const idSet = new Set(memoIds)
      if (!commitChanges({ memos: memos.filter(memo => !idSet.has(memo.id)) })) return false
      setState({ deletedMemos: deletedMemos.concat(memos.filter(memo => idSet.has(memo.id))) })
      return true
    },

    undoDelete() {
      const { memos, deletedMemos, commitChanges } = getState()
      commitChanges({ memos: sortMemosByCreatedAt(deletedMemos.concat(memos)) })
      setState({ deletedMemos: [] })
    },

    clearDeletedMemos: () => setState({ deletedMemos: [] }),
  }
}
