import { useNavigationState } from "@react-navigation/native"
import { type ReactNode, useEffect } from "react"
import { useTranslation } from "react-i18next"

import { TabScreen } from "@/components/layout/TabScreen"
import { type NearbyStatus, selectNearbyStatus } from "@/lib/store/selectors"
import { useAppStore } from "@/lib/store/useAppStore"

import { DeniedState } from "./DeniedState"
import { InRangeState } from "./InRangeState"
import { LocatingState } from "./LocatingState"
import { NoPlacesState } from "./NoPlacesState"
import { OutOfRangeState } from "./OutOfRangeState"
import { UnavailableState } from "./UnavailableState"

const STATE_COMPONENTS: Record<NearbyStatus, () => ReactNode> = {
  denied: DeniedState,
  noPlaces: NoPlacesState,
  unavailable: UnavailableState,
  locating: LocatingState,
  outOfRange: OutOfRangeState,
  inRange: InRangeState,
}

export function NearbyScreen(): ReactNode {
  const { t } = useTranslation()
  const StateComponent = STATE_COMPONENTS[useAppStore(selectNearbyStatus)]
  const requestFixIfPlacesExist = useAppStore(state => state.requestFixIfPlacesExist)
  // Unlike focus, this does not change when Settings or an editor closes, which must take no fix.
  const isActiveTab = useNavigationState(state => state.routes[state.index]?.name === "Nearby")

  useEffect(() => {
    if (isActiveTab) void requestFixIfPlacesExist("oncePerLaunch")
  }, [isActiveTab, requestFixIfPlacesExist])

  return (
    <TabScreen title={t("tabs.Nearby")}>
      <StateComponent />
    </TabScreen>
  )
}
