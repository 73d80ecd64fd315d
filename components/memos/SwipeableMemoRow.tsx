import type { ReactNode } from "react"

import { SwipeToDelete } from "@/components/ui/SwipeToDelete"
import { useAppStore } from "@/lib/store/useAppStore"

import { MemoRow, type MemoRowProps } from "./MemoRow"

export function SwipeableMemoRow({ memo, color }: MemoRowProps): ReactNode {
  const deleteMemos = useAppStore(state => state.deleteMemos)
  return (
    <SwipeToDelete key={memo.id} onDelete={() => deleteMemos([memo.id])}>
      {isSwiping => <MemoRow memo={memo} color={color} isSwiping={isSwiping} />}
    </SwipeToDelete>
  )
}
