import Plus from "lucide-react-native/icons/plus"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/ui/Button"
import { SecondaryButton } from "@/components/ui/SecondaryButton"
import { useRootNavigation } from "@/lib/navigation/useRootNavigation"

export function AddThisPlaceButton(): ReactNode {
  const { t } = useTranslation()
  const navigation = useRootNavigation()
  return (
    <Button
      icon={Plus}
      label={t("nearby.addThisPlace")}
      onPress={() => navigation.navigate("PlaceEditor", {})}
    />
  )
}

export function ShowAllMemosButton(): ReactNode {
  const { t } = useTranslation()
  const navigation = useRootNavigation()
  return (
    <SecondaryButton
      label={t("nearby.showAllMemos")}
      onPress={() => navigation.navigate("Tabs", { screen: "Memos" })}
    />
  )
}
