import MapPinOff from "lucide-react-native/icons/map-pin-off"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/ui/Button"
import { SecondaryButton } from "@/components/ui/SecondaryButton"
import { StateView } from "@/components/ui/StateView"
import { selectPositionProblem } from "@/lib/store/selectors"
import { useAppStore } from "@/lib/store/useAppStore"

import { ShowAllMemosButton } from "./NavigationButtons"

export function DeniedState(): ReactNode {
  const { t } = useTranslation()
  const problem = useAppStore(selectPositionProblem)
  const canAskAgain = useAppStore(state => state.position.access?.canAskAgain)
  const requestFixByUser = useAppStore(state => state.requestFixByUser)
  const openSystemSettings = useAppStore(state => state.openSystemSettings)
  const SettingsButton = canAskAgain ? SecondaryButton : Button

  return (
    <StateView
      icon={MapPinOff}
      hue="orange"
      title={t(`position.${problem}`)}
      message={t(`position.${problem}Message`)}
    >
      {canAskAgain && <Button label={t("common.allowLocation")} onPress={requestFixByUser} />}
      <SettingsButton label={t("common.openSettings")} onPress={openSystemSettings} />
      <ShowAllMemosButton />
    </StateView>
  )
}
