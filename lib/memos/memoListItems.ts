import type { Place, PlaceColor } from "@/lib/places/place"
import type { ListedPlace } from "@/lib/places/placeOrder"

import type { Memo } from "./memo"
import { getMemoGroup, type MemoGroups } from "./memoGroups"
import { partitionMemos, sortMemosByDoneAt } from "./memoOrder"
import { searchMemos } from "./search"

export type MemoFilter = "open" | "all"

/** color is null if the memo's place does not exist. */
export type MemoItem = {
  type: "memo"
  key: string
  memo: Memo
  color: PlaceColor | null
  isFirst: boolean
  isLast: boolean
}

/** place is null for the group of memos whose place does not exist. */
type GroupHeaderItem = {
  type: "groupHeader"
  key: string
  place: Place | null
  distanceM: number | null
}

type DoneHeaderItem = { type: "doneHeader"; key: string; doneMemos: Memo[] }

export type GroupedListItem = MemoItem | GroupHeaderItem

export type PlaceListItem = MemoItem | DoneHeaderItem

type PlaceListOptions = {
  memos: Memo[]
  color: PlaceColor
  recentlyDoneMemoIds: string[]
  isDoneExpanded: boolean
}

type GroupedListOptions = {
  places: ListedPlace[]
  groups: MemoGroups
  recentlyDoneMemoIds: string[]
  filter: MemoFilter
  query: string
}

function createMemoItems(memos: Memo[], color: PlaceColor | null): MemoItem[] {
  return memos.map((memo, index) => ({
    type: "memo",
    key: memo.id,
    memo,
    color,
    isFirst: index === 0,
    isLast: index === memos.length - 1,
  }))
}

/** Lists the memos of one place: the open memos, then the header and rows of the done group. */
export function createPlaceListItems(options: PlaceListOptions): PlaceListItem[] {
  const { memos, color, recentlyDoneMemoIds, isDoneExpanded } = options
  const { openMemos, doneMemos } = partitionMemos(memos, recentlyDoneMemoIds)
  const items: PlaceListItem[] = createMemoItems(openMemos, color)
  if (doneMemos.length > 0) items.push({ type: "doneHeader", key: "doneHeader", doneMemos })
  return isDoneExpanded ? items.concat(createMemoItems(sortMemosByDoneAt(doneMemos), color)) : items
}

/** Lists the matching memos under a header per place. Places without a match are left out. */
export function createGroupedListItems(options: GroupedListOptions): GroupedListItem[] {
  const { places, groups, recentlyDoneMemoIds, filter, query } = options

  return [{ place: null, distanceM: null }, ...places].flatMap<GroupedListItem>(
    ({ place, distanceM }) => {
      const { memos } = getMemoGroup(groups, place?.id ?? null)
      const matches = searchMemos(memos, place?.name ?? "", query)
      const { openMemos, doneMemos } = partitionMemos(matches, recentlyDoneMemoIds)
      const listedMemos =
        filter === "all" ? openMemos.concat(sortMemosByDoneAt(doneMemos)) : openMemos
      if (listedMemos.length === 0) return []
      return [
        { type: "groupHeader", key: `groupHeader:${place?.id ?? ""}`, place, distanceM },
        ...createMemoItems(listedMemos, place?.color ?? null),
      ]
    }
  )
}
