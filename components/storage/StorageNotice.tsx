import ShieldAlert from "lucide-react-native/icons/shield-alert"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView, View } from "react-native"

import { Button } from "@/components/ui/Button"
import { Notice } from "@/components/ui/Notice"
import { usePendingAction } from "@/components/ui/usePendingAction"
import { useAppStore } from "@/lib/store/useAppStore"

import { InvalidDataNotice } from "./InvalidDataNotice"

function NotSavedNotice(): ReactNode {
  const { t } = useTranslation()
  const { isPending, runAction } = usePendingAction(useAppStore(state => state.retrySave))
  return (
    <Notice
      icon={TriangleAlert}
      hue="destructive"
      title={t("storage.notSaved")}
      message={t("storage.notSavedMessage")}
    >
      <Button
        label={t("common.retry")}
        hue="destructive"
        size="small"
        isBusy={isPending}
        onPress={runAction}
      />
    </Notice>
  )
}

/** Shown at the top of every screen while stored data is unreadable or changes are unsaved. */
export function StorageNotice(): ReactNode {
  const { t } = useTranslation()
  const status = useAppStore(state => state.storageStatus)
  const hasUnsavedChanges = useAppStore(state => state.hasUnsavedChanges)
  if (status === "ready" && !hasUnsavedChanges) return null

  return (
    // With large text the notice scrolls, so that it never pushes the screen's content away.
    <View className="max-h-[45%] px-4 pb-3">
      <ScrollView alwaysBounceVertical={false} keyboardShouldPersistTaps="handled">
        {status === "ready" && <NotSavedNotice />}
        {status === "invalidData" && <InvalidDataNotice />}
        {(status === "readFailed" || status === "newerVersion") && (
          <Notice
            icon={ShieldAlert}
            hue="warning"
            title={t(`storage.${status}`)}
            message={t(`storage.${status}Message`)}
          />
        )}
      </ScrollView>
    </View>
  )
}
