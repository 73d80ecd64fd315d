import Compass from "lucide-react-native/icons/compass"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "@/components/ui/Button"
import { Notice } from "@/components/ui/Notice"
import { StateView } from "@/components/ui/StateView"
import { useFormatters } from "@/lib/i18n/useFormatters"
import { selectClosestPlace } from "@/lib/store/selectors"
import { useAppStore } from "@/lib/store/useAppStore"

import { FixStatus } from "./FixStatus"
import { AddThisPlaceButton, ShowAllMemosButton } from "./NavigationButtons"
import { useRefreshControl } from "./useRefreshControl"

export function OutOfRangeState(): ReactNode {
  const { t } = useTranslation()
  const { formatDistance } = useFormatters()
  const refreshControl = useRefreshControl()
  const closestPlace = useAppStore(selectClosestPlace)
  const maxRangeM = useAppStore(state => state.settings.maxRangeM)
  const isApproximateOnly = useAppStore(state => state.position.access?.isApproximateOnly)
  const openSystemSettings = useAppStore(state => state.openSystemSettings)
  if (!closestPlace) return null

  return (
    <StateView
      icon={Compass}
      hue="blue"
      title={t("nearby.outOfRange", { distance: formatDistance(maxRangeM) })}
      message={t("nearby.closest", {
        name: closestPlace.place.name,
        distance: formatDistance(closestPlace.distanceM),
      })}
      isCompact={isApproximateOnly}
      refreshControl={refreshControl}
    >
      {isApproximateOnly && (
        <Notice icon={TriangleAlert} hue="warning" message={t("nearby.approximateOnly")}>
          <Button
            label={t("common.openSettings")}
            hue="warning"
            size="small"
            onPress={openSystemSettings}
          />
        </Notice>
      )}
      <AddThisPlaceButton />
      <ShowAllMemosButton />
      <View className="max-w-full self-center">
        <FixStatus color="muted-foreground" />
      </View>
    </StateView>
  )
}
