import type { ReactNode } from "react"

import { Card } from "@/components/ui/Card"
import { Separator } from "@/components/ui/Separator"
import { SwipeToDelete } from "@/components/ui/SwipeToDelete"
import type { MemoItem } from "@/lib/memos/memoListItems"
import { useAppStore } from "@/lib/store/useAppStore"

import { MemoRow } from "./MemoRow"

/** A row below a MemoGroupHeader, which forms the top of the card. */
export function GroupedMemoRow({ item }: { item: MemoItem }): ReactNode {
  const { memo, color, isFirst, isLast } = item
  const deleteMemos = useAppStore(state => state.deleteMemos)

  return (
    <Card hasRoundedTop={false} hasRoundedBottom={isLast} className={isLast ? "mb-3" : ""}>
      {!isFirst && <Separator inset="icon" />}
      <SwipeToDelete key={memo.id} onDelete={() => deleteMemos([memo.id])}>
        {isSwiping => <MemoRow memo={memo} color={color} isSwiping={isSwiping} />}
      </SwipeToDelete>
    </Card>
  )
}
