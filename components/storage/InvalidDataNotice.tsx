import ShieldAlert from "lucide-react-native/icons/shield-alert"
import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/ui/Button"
import { Notice } from "@/components/ui/Notice"
import { TextButton } from "@/components/ui/TextButton"
import { usePendingAction } from "@/components/ui/usePendingAction"
import { useConfirmation } from "@/lib/confirmation/useConfirmation"
import { useAppStore } from "@/lib/store/useAppStore"

export function InvalidDataNotice(): ReactNode {
  const { t } = useTranslation()
  const showConfirmation = useConfirmation()
  const exportRawValues = useAppStore(state => state.exportRawValues)
  const discardInvalidData = useAppStore(state => state.discardInvalidData)
  const [hasExportFailed, setHasExportFailed] = useState(false)

  const { isPending, runAction: exportCopy } = usePendingAction(async () => {
    setHasExportFailed(false)
    await exportRawValues().catch(() => setHasExportFailed(true))
  })

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await showConfirmation({
      title: t("storage.discardTitle"),
      message: t("storage.discardMessage"),
      confirmLabel: t("editor.discard"),
      isDestructive: true,
    })
    if (isConfirmed) discardInvalidData()
  }

  return (
    <Notice
      icon={ShieldAlert}
      hue="warning"
      title={t("storage.invalidData")}
      message={t(hasExportFailed ? "backup.exportFailed" : "storage.invalidDataMessage")}
    >
      <TextButton
        label={t("storage.discard")}
        labelClassName="text-warning-foreground underline"
        onPress={confirmDiscard}
      />
      <Button
        label={t("storage.exportCopy")}
        hue="warning"
        size="small"
        isBusy={isPending}
        onPress={exportCopy}
      />
    </Notice>
  )
}
