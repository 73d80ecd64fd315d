import LocateOff from "lucide-react-native/icons/locate-off"
import MapPinOff from "lucide-react-native/icons/map-pin-off"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/ui/Button"
import { Notice } from "@/components/ui/Notice"
import { selectPositionProblem } from "@/lib/store/selectors"
import { useAppStore } from "@/lib/store/useAppStore"

type Props = { onRetry: () => void }

export function FixFailureNotice({ onRetry }: Props): ReactNode {
  const { t } = useTranslation()
  const problem = useAppStore(selectPositionProblem)
  const canAskAgain = useAppStore(state => state.position.access?.canAskAgain)
  const openSystemSettings = useAppStore(state => state.openSystemSettings)

  if (problem === "denied") {
    return (
      <Notice
        icon={MapPinOff}
        hue="orange"
        title={t("position.denied")}
        message={t("placeEditor.deniedMessage")}
      >
        <Button
          label={t(canAskAgain ? "common.allowLocation" : "common.openSettings")}
          hue="orange"
          size="small"
          onPress={canAskAgain ? onRetry : openSystemSettings}
        />
      </Notice>
    )
  }

  return (
    <Notice
      icon={LocateOff}
      hue="warning"
      title={t(`position.${problem}`)}
      message={t(`position.${problem}Message`)}
    >
      <Button label={t("common.retry")} hue="warning" size="small" onPress={onRetry} />
    </Notice>
  )
}
