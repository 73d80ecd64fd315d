import { useScrollToTop } from "@react-navigation/native"
import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list"
import { type ReactNode, useEffect, useRef } from "react"

import { ADD_BUTTON_CLEARANCE } from "@/lib/theme/layout"

const CONTENT_STYLE = { paddingHorizontal: 16, paddingBottom: ADD_BUTTON_CLEARANCE }

// FlashList otherwise keeps the visible position, which hides a row that is added on top.
const POSITION_MAINTENANCE = { disabled: true }

type Props<T> = FlashListProps<T> & {
  /** The list scrolls to its start when this value changes. */
  scrollResetKey?: string
}

export function List<T>({ scrollResetKey, ...props }: Props<T>): ReactNode {
  const listRef = useRef<FlashListRef<T>>(null)
  useScrollToTop(listRef)
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false, skipFirstItemOffset: true })
  }, [scrollResetKey])

  return (
    <FlashList
      ref={listRef}
      contentContainerStyle={CONTENT_STYLE}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={POSITION_MAINTENANCE}
      {...props}
    />
  )
}
