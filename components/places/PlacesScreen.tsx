import MapPinned from "lucide-react-native/icons/map-pinned"
import Plus from "lucide-react-native/icons/plus"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { TabScreen } from "@/components/layout/TabScreen"
import { AddButton } from "@/components/ui/AddButton"
import { Button } from "@/components/ui/Button"
import { Card } from "@/components/ui/Card"
import { List } from "@/components/ui/List"
import { Separator } from "@/components/ui/Separator"
import { StateView } from "@/components/ui/StateView"
import { useRootNavigation } from "@/lib/navigation/useRootNavigation"
import { selectListedPlaces } from "@/lib/store/selectors"
import { useAppStoreWhileFocused } from "@/lib/store/useAppStore"

import { PlaceRow } from "./PlaceRow"

export function PlacesScreen(): ReactNode {
  const { t } = useTranslation()
  const navigation = useRootNavigation()
  const places = useAppStoreWhileFocused(selectListedPlaces)
  const openEditor = (): void => navigation.navigate("PlaceEditor", {})

  return (
    <TabScreen title={t("tabs.Places")}>
      {places.length > 0 ? (
        <>
          <List
            data={places}
            keyExtractor={({ place }) => place.id}
            renderItem={({ item, index }) => (
              <Card hasRoundedTop={index === 0} hasRoundedBottom={index === places.length - 1}>
                {index > 0 && <Separator inset="tile" />}
                <PlaceRow place={item.place} distanceM={item.distanceM} />
              </Card>
            )}
          />
          <AddButton label={t("places.add")} onPress={openEditor} />
        </>
      ) : (
        <StateView
          icon={MapPinned}
          hue="pink"
          title={t("places.empty")}
          message={t("places.emptyMessage")}
        >
          <Button icon={Plus} label={t("places.add")} onPress={openEditor} />
        </StateView>
      )}
    </TabScreen>
  )
}
