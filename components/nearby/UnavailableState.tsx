import LocateOff from "lucide-react-native/icons/locate-off"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "@/components/ui/Button"
import { Notice } from "@/components/ui/Notice"
import { StateView } from "@/components/ui/StateView"
import { Text } from "@/components/ui/Text"
import { usePendingAction } from "@/components/ui/usePendingAction"
import { useFormatters } from "@/lib/i18n/useFormatters"
import { selectLastSeenPlace, selectPositionProblem } from "@/lib/store/selectors"
import { useAppStore } from "@/lib/store/useAppStore"

import { ShowAllMemosButton } from "./NavigationButtons"
import { PlaceMemoList } from "./PlaceMemoList"
import { useRefreshControl } from "./useRefreshControl"

export function UnavailableState(): ReactNode {
  const { t } = useTranslation()
  const { formatTime } = useFormatters()
  const refreshControl = useRefreshControl()
  const problem = useAppStore(selectPositionProblem)
  const lastFix = useAppStore(state => state.position.lastFix)
  const lastSeenPlace = useAppStore(selectLastSeenPlace)
  const { isPending, runAction: retryFix } = usePendingAction(
    useAppStore(state => state.requestFixByUser)
  )

  const title = t(`position.${problem}`)
  const advice = t(`position.${problem}Message`)
  const lastKnownTime = lastFix
    ? t("nearby.lastKnown", { time: formatTime(lastFix.fixedAt) })
    : undefined

  if (!lastSeenPlace) {
    return (
      <StateView
        icon={LocateOff}
        hue="warning"
        title={title}
        message={lastKnownTime ? `${lastKnownTime}\n${advice}` : advice}
        refreshControl={refreshControl}
      >
        <Button label={t("common.retry")} isBusy={isPending} onPress={retryFix} />
        <ShowAllMemosButton />
      </StateView>
    )
  }

  return (
    <PlaceMemoList place={lastSeenPlace}>
      <View className="gap-4 pb-2">
        <Notice icon={LocateOff} hue="warning" title={title} message={lastKnownTime}>
          <Button
            label={t("common.retry")}
            hue="warning"
            size="small"
            isBusy={isPending}
            onPress={retryFix}
          />
        </Notice>
        <Text role="heading" variant="label" className="px-1">
          {t("nearby.lastSeenNear", { name: lastSeenPlace.name })}
        </Text>
      </View>
    </PlaceMemoList>
  )
}
