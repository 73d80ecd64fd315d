import MapPinPlus from "lucide-react-native/icons/map-pin-plus"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { StateView } from "@/components/ui/StateView"

import { AddThisPlaceButton } from "./NavigationButtons"

export function NoPlacesState(): ReactNode {
  const { t } = useTranslation()
  return (
    <StateView
      icon={MapPinPlus}
      hue="teal"
      title={t("places.empty")}
      message={t("nearby.noPlacesMessage")}
    >
      <AddThisPlaceButton />
    </StateView>
  )
}
