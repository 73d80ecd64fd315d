import Clock from "lucide-react-native/icons/clock"
import Radio from "lucide-react-native/icons/radio"
import RefreshCw from "lucide-react-native/icons/refresh-cw"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Icon } from "@/components/ui/Icon"
import { IconButton } from "@/components/ui/IconButton"
import { Text } from "@/components/ui/Text"
import { usePendingAction } from "@/components/ui/usePendingAction"
import { joinDetails } from "@/lib/i18n/formatters"
import { useFormatters } from "@/lib/i18n/useFormatters"
import { type Fix, isApproximate } from "@/lib/location/fix"
import { useAppStore } from "@/lib/store/useAppStore"

const TEXT_CLASSES = { white: "text-white", "muted-foreground": "text-muted-foreground" }

type Props = { color: keyof typeof TEXT_CLASSES }

/** Says how recent and how accurate the position is, beside a Refresh button. */
export function FixStatus({ color }: Props): ReactNode {
  const { t } = useTranslation()
  const { formatAccuracy, formatTime } = useFormatters()
  const { lastFix, staleSince, hasWatchFailed } = useAppStore(state => state.position)
  const isLive = useAppStore(state => state.settings.liveUpdates) && !hasWatchFailed
  const { isPending, runAction } = usePendingAction(useAppStore(state => state.requestFixByUser))
  if (!lastFix) return null

  function describeFix(fix: Fix): string {
    return joinDetails(
      isLive ? t("position.live") : formatTime(fix.fixedAt),
      fix.accuracyM !== null && formatAccuracy(fix.accuracyM),
      isApproximate(fix) && t("position.approximate")
    )
  }

  const recencyIcon = isLive && !staleSince ? Radio : Clock

  return (
    <View className="flex-row items-center gap-1.5">
      <Icon icon={isApproximate(lastFix) ? TriangleAlert : recencyIcon} color={color} size={16} />
      <Text variant="detail" className={`shrink grow font-semibold ${TEXT_CLASSES[color]}`}>
        {staleSince ? t("position.updating") : describeFix(lastFix)}
      </Text>
      <IconButton
        icon={RefreshCw}
        label={t("position.refresh")}
        color={color}
        size={18}
        isBusy={isPending}
        onPress={runAction}
      />
    </View>
  )
}
