import { useState } from "react"
import { useTranslation } from "react-i18next"

import { type PendingAction, usePendingAction } from "@/components/ui/usePendingAction"
import type { Backup, BackupError } from "@/lib/backup/backupFile"
import { useConfirmation } from "@/lib/confirmation/useConfirmation"
import { useRootNavigation } from "@/lib/navigation/useRootNavigation"
import { useAppStore } from "@/lib/store/useAppStore"

type Outcome = { isSuccess: boolean; title?: string; message?: string }

type DataActions = {
  /** The result of the last action. An export has none: the share sheet does not report one. */
  outcome: Outcome | null
  exportAction: PendingAction
  importAction: PendingAction
  deleteAllAction: PendingAction
}

export function useDataActions(): DataActions {
  const { t } = useTranslation()
  const navigation = useRootNavigation()
  const showConfirmation = useConfirmation()
  const exportBackup = useAppStore(state => state.exportBackup)
  const pickBackup = useAppStore(state => state.pickBackup)
  const importBackup = useAppStore(state => state.importBackup)
  const deleteAllData = useAppStore(state => state.deleteAllData)
  const [outcome, setOutcome] = useState<Outcome | null>(null)

  function describeError(error: BackupError): string {
    if (!("index" in error)) return t(`backup.errors.${error.code}`)
    return t(`backup.errors.${error.code}`, { number: error.index + 1, field: error.field })
  }

  function showImportFailure(message: string): void {
    setOutcome({ isSuccess: false, title: t("backup.importFailed"), message })
  }

  function confirmImport({ places, memos }: Backup): Promise<boolean> {
    return showConfirmation({
      title: t("backup.confirmTitle"),
      message: t("backup.confirmMessage", {
        places: t("common.placeCount", { count: places.length }),
        memos: t("common.memoCount", { count: memos.length }),
      }),
      confirmLabel: t("backup.confirm"),
      isDestructive: false,
    })
  }

  const exportAction = usePendingAction(async () => {
    setOutcome(null)
    await exportBackup().catch(() =>
      setOutcome({ isSuccess: false, message: t("backup.exportFailed") })
    )
  })

  const importAction = usePendingAction(async () => {
    setOutcome(null)
    const result = await pickBackup()
    if (!result) return
    if ("error" in result) return showImportFailure(describeError(result.error))
    if (!(await confirmImport(result.backup))) return

    const refusal = importBackup(result.backup)
    if (refusal) showImportFailure(t(`storage.${refusal}`))
    else setOutcome({ isSuccess: true, title: t("backup.imported") })
  })

  const deleteAllAction = usePendingAction(async () => {
    setOutcome(null)
    const isConfirmed = await showConfirmation({
      title: t("settings.deleteAllTitle"),
      message: t("settings.deleteAllMessage"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    })
    if (!isConfirmed) return
    deleteAllData()
    navigation.goBack()
  })

  return { outcome, exportAction, importAction, deleteAllAction }
}
