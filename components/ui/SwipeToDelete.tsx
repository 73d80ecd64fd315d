import Trash from "lucide-react-native/icons/trash-2"
import { type ReactNode, useRef, useState } from "react"
import { Keyboard, View } from "react-native"
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable"

import { playImpactHaptic } from "@/lib/haptics/haptics"

import { Icon } from "./Icon"

const DELETE_THRESHOLD = 72

type Props = {
  onDelete: () => unknown
  /** While isSwiping, the row must ignore presses: the release that ends a swipe can count as one. */
  children: (isSwiping: boolean) => ReactNode
}

/** In a FlashList, key it by the record's id: its open state would otherwise survive recycling. */
export function SwipeToDelete({ onDelete, children }: Props): ReactNode {
  const swipeableRef = useRef<SwipeableMethods>(null)
  const [isSwiping, setIsSwiping] = useState(false)

  // At rest only its width is needed. The color would also show at the card's rounded corners.
  function renderBackground(): ReactNode {
    return (
      <View
        aria-hidden
        className={`w-21 items-center justify-center ${isSwiping ? "bg-destructive" : ""}`}
      >
        {isSwiping && <Icon icon={Trash} color="white" size={22} />}
      </View>
    )
  }

  async function handleOpen(): Promise<void> {
    playImpactHaptic()
    // On Android the keyboard would cover the undo bar.
    Keyboard.dismiss()
    await onDelete()
    // The row is still mounted if the deletion was cancelled or refused.
    swipeableRef.current?.close()
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      rightThreshold={DELETE_THRESHOLD}
      renderRightActions={renderBackground}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableClose={() => setIsSwiping(false)}
      onSwipeableWillOpen={handleOpen}
    >
      <View className="bg-card">{children(isSwiping)}</View>
    </Swipeable>
  )
}
