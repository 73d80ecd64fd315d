import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { StateView } from "@/components/ui/StateView"

export function LocatingState(): ReactNode {
  const { t } = useTranslation()
  return (
    <StateView
      icon="spinner"
      hue="teal"
      title={t("position.locating")}
      message={t("position.locatingMessage")}
    />
  )
}
