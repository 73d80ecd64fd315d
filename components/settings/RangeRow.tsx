import Slider from "@react-native-community/slider"
import { selectionAsync } from "expo-haptics"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { Platform, View } from "react-native"

import { Text } from "@/components/ui/Text"
import { useFormatters } from "@/lib/i18n/useFormatters"
import { MAX_RANGE_M, MIN_RANGE_M, RANGE_STEPS_M } from "@/lib/settings/settings"
import { useColors } from "@/lib/theme/colors"

// Android parses each increment as an integer, so the unit goes in accessibilityUnits.
const ACCESSIBILITY_INCREMENTS = RANGE_STEPS_M.map(String)

type Props = { rangeM: number; onChange: (rangeM: number) => void }

/** The slider moves over the indexes of RANGE_STEPS_M, because the steps are uneven. */
export function RangeRow({ rangeM, onChange }: Props): ReactNode {
  const { t } = useTranslation()
  const { formatDistance } = useFormatters()
  const colors = useColors()

  function selectStep(index: number): void {
    const stepM = RANGE_STEPS_M[Math.round(index)]
    if (stepM === undefined || stepM === rangeM) return
    void selectionAsync()
    onChange(stepM)
  }

  return (
    <View className="px-4 py-3">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text>{t("settings.range")}</Text>
        <Text variant="strong" className="text-teal-foreground">
          {formatDistance(rangeM)}
        </Text>
      </View>
      <Slider
        accessibilityLabel={t("settings.range")}
        accessibilityIncrements={ACCESSIBILITY_INCREMENTS}
        accessibilityUnits={t("settings.metres")}
        style={{ height: 44 }}
        minimumValue={0}
        maximumValue={RANGE_STEPS_M.length - 1}
        step={1}
        tapToSeek
        value={RANGE_STEPS_M.findIndex(stepM => stepM >= rangeM)}
        // onSlidingComplete does not fire for screen reader adjustments.
        onValueChange={selectStep}
        minimumTrackTintColor={colors["teal-foreground"]}
        maximumTrackTintColor={colors.border}
        thumbTintColor={Platform.OS === "ios" ? undefined : colors["teal-foreground"]}
      />
      <View aria-hidden className="flex-row justify-between">
        <Text variant="detail">{formatDistance(MIN_RANGE_M)}</Text>
        <Text variant="detail">{formatDistance(MAX_RANGE_M)}</Text>
      </View>
    </View>
  )
}
