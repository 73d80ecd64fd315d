import type { ParseKeys } from "i18next"
import type { ReactNode } from "react"
import type { FieldError } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Text } from "@/components/ui/Text"
import { useAnnouncement } from "@/components/ui/useAnnouncement"
import { useFormatters } from "@/lib/i18n/useFormatters"
import { countCodePoints } from "@/lib/records/text"

const COUNTER_THRESHOLD_RATIO = 0.8
const ERROR_CLASSES = "font-bold text-destructive-foreground"

type Props = {
  /** error.message is a catalog key. It replaces hint. */
  error: FieldError | undefined
  hint?: string
  text?: string
  maxLength?: number
}

/** Shows a field's error or hint, and a counter once text is near maxLength. */
export function FieldFooter({ error, hint, text = "", maxLength = Infinity }: Props): ReactNode {
  const { t } = useTranslation()
  const { formatNumber } = useFormatters()
  const errorMessage = error && t(error.message as ParseKeys, { maxLength })
  useAnnouncement(errorMessage)

  const length = countCodePoints(text.trim())
  const hasCounter = length >= maxLength * COUNTER_THRESHOLD_RATIO
  if (!errorMessage && !hint && !hasCounter) return null

  return (
    <View className="flex-row gap-3 px-1">
      <Text variant="detail" className={`flex-1 ${errorMessage ? ERROR_CLASSES : ""}`}>
        {errorMessage ?? hint}
      </Text>
      {hasCounter && (
        <Text variant="detail" className={length > maxLength ? ERROR_CLASSES : ""}>
          {`${formatNumber(length)} / ${formatNumber(maxLength)}`}
        </Text>
      )}
    </View>
  )
}
