import Slider from "@react-native-community/slider"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { Platform, View } from "react-native"

import { Text } from "@/components/ui/Text"
import { playSelectionHaptic } from "@/lib/haptics/haptics"
import { useFormatters } from "@/lib/i18n/useFormatters"
import { MAX_RANGE_M, MIN_RANGE_M, RANGE_STEPS_M } from "@/lib/settings/settings"
import { useColors } from "@/lib/theme/colors"

const ACCESSIBILITY_ACTIONS = [{ name: "increment" }, { name: "decrement" }]

type Props = { rangeM: number; onChange: (rangeM: number) => void }

/**
 * The slider moves over the indexes of RANGE_STEPS_M, because the steps are uneven. Screen readers
 * adjust the row instead: on iOS the slider's label and its adjustment sit on different views.
 */
export function RangeRow({ rangeM, onChange }: Props): ReactNode {
  const { t } = useTranslation()
  const { formatDistance } = useFormatters()
  const colors = useColors()
  const stepIndex = RANGE_STEPS_M.findIndex(stepM => stepM >= rangeM)

  function selectStep(index: number): void {
    const stepM = RANGE_STEPS_M[Math.round(index)]
    if (stepM === undefined || stepM === rangeM) return
    playSelectionHaptic()
    onChange(stepM)
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={t("settings.range")}
      aria-valuetext={formatDistance(rangeM)}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        selectStep(stepIndex + (nativeEvent.actionName === "increment" ? 1 : -1))
      }
      className="px-4 py-3"
    >
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text>{t("settings.range")}</Text>
        <Text variant="strong" className="text-teal-foreground">
          {formatDistance(rangeM)}
        </Text>
      </View>
      <View aria-hidden>
        <Slider
          style={{ height: 44 }}
          minimumValue={0}
          maximumValue={RANGE_STEPS_M.length - 1}
          step={1}
          tapToSeek
          value={stepIndex}
          onValueChange={selectStep}
          minimumTrackTintColor={colors["teal-foreground"]}
          maximumTrackTintColor={colors.border}
          thumbTintColor={Platform.OS === "ios" ? undefined : colors["teal-foreground"]}
        />
        <View className="flex-row justify-between">
          <Text variant="detail">{formatDistance(MIN_RANGE_M)}</Text>
          <Text variant="detail">{formatDistance(MAX_RANGE_M)}</Text>
        </View>
      </View>
    </View>
  )
}
