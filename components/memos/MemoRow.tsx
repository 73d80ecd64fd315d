import type { ReactNode } from "react"
import { Pressable, View } from "react-native"

import { Checkbox } from "@/components/ui/Checkbox"
import { Text } from "@/components/ui/Text"
import { useDeleteAction } from "@/components/ui/useDeleteAction"
import { playImpactHaptic } from "@/lib/haptics/haptics"
import type { Memo } from "@/lib/memos/memo"
import { useRootNavigation } from "@/lib/navigation/useRootNavigation"
import type { PlaceColor } from "@/lib/places/place"
import { useAppStore } from "@/lib/store/useAppStore"

type Props = { memo: Memo; color: PlaceColor | null; isSwiping?: boolean }

export function MemoRow({ memo, color, isSwiping = false }: Props): ReactNode {
  const navigation = useRootNavigation()
  const lineCount = useAppStore(state => state.settings.lineCount)
  const isRecentlyDone = useAppStore(state => state.recentlyDoneMemoIds.includes(memo.id))
  const toggleMemoDone = useAppStore(state => state.toggleMemoDone)
  const deleteMemos = useAppStore(state => state.deleteMemos)
  const deleteActionProps = useDeleteAction(() => deleteMemos([memo.id]))

  function toggleDone(): void {
    if (isSwiping) return
    playImpactHaptic()
    toggleMemoDone(memo.id)
  }

  function openEditor(): void {
    if (!isSwiping) navigation.navigate("MemoEditor", { memoId: memo.id })
  }

  return (
    <View className="flex-row">
      <Checkbox
        label={memo.text}
        hue={color ?? "warning"}
        isChecked={memo.done}
        isAnimated={isRecentlyDone}
        onPress={toggleDone}
      />
      <Pressable
        role="button"
        className="flex-1 justify-center py-3.5 pr-4 active:opacity-50"
        onPress={openEditor}
        {...deleteActionProps}
      >
        <Text
          numberOfLines={lineCount}
          className={memo.done ? "text-muted-foreground line-through" : ""}
        >
          {memo.text}
        </Text>
      </Pressable>
    </View>
  )
}
