import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import type { ReactNode } from "react"
import type { FallbackProps } from "react-error-boundary"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/ui/Button"
import { Screen } from "@/components/ui/Screen"
import { StateView } from "@/components/ui/StateView"

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation()
  return (
    <Screen>
      <StateView
        icon={TriangleAlert}
        hue="destructive"
        title={t("crash.title")}
        message={t("crash.message")}
      >
        <Button label={t("crash.retry")} onPress={() => resetErrorBoundary()} />
      </StateView>
    </Screen>
  )
}
