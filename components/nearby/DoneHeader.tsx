import ChevronDown from "lucide-react-native/icons/chevron-down"
import ChevronRight from "lucide-react-native/icons/chevron-right"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"

import { Icon } from "@/components/ui/Icon"
import { Text } from "@/components/ui/Text"
import { TextButton } from "@/components/ui/TextButton"
import type { Memo } from "@/lib/memos/memo"
import { useAppStore } from "@/lib/store/useAppStore"

type Props = { doneMemos: Memo[]; isExpanded: boolean; onToggle: () => void }

export function DoneHeader({ doneMemos, isExpanded, onToggle }: Props): ReactNode {
  const { t } = useTranslation()
  const deleteMemos = useAppStore(state => state.deleteMemos)

  return (
    <View className="flex-row flex-wrap items-center justify-end py-1 pr-2">
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        className="min-h-11 grow flex-row items-center gap-3.5 pl-5 active:opacity-50"
        onPress={onToggle}
      >
        <Icon icon={isExpanded ? ChevronDown : ChevronRight} size={18} />
        <Text variant="control" className="text-muted-foreground">
          {t("nearby.doneGroup", { count: doneMemos.length })}
        </Text>
      </Pressable>
      {isExpanded && (
        <TextButton
          label={t("nearby.clearDone")}
          labelClassName="text-destructive-foreground"
          onPress={() => deleteMemos(doneMemos.map(memo => memo.id))}
        />
      )}
    </View>
  )
}
