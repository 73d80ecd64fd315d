import type { ReactNode } from "react"
import { type Control, useController } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { FieldFooter } from "@/components/editor/FieldFooter"
import { TextInput } from "@/components/ui/TextInput"
import { MAX_MEMO_TEXT_LENGTH, type MemoDraft } from "@/lib/memos/memo"
import { HUE_CLASSES } from "@/lib/theme/hues"

type Props = { control: Control<MemoDraft>; autoFocus: boolean }

export function MemoTextField({ control, autoFocus }: Props): ReactNode {
  const { t } = useTranslation()
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name: "text" })

  return (
    <View className="gap-2">
      <TextInput
        ref={ref}
        aria-label={t("memoEditor.text")}
        placeholder={t("memoEditor.placeholder")}
        className={`max-h-64 min-h-36 resize-none rounded-card border-2 bg-card px-3.5 py-3.5 text-input ${error ? HUE_CLASSES.destructive.border : "border-card"}`}
        textAlignVertical="top"
        multiline
        autoFocus={autoFocus}
        value={value}
        onChangeText={onChange}
      />
      <FieldFooter error={error} text={value} maxLength={MAX_MEMO_TEXT_LENGTH} />
    </View>
  )
}
