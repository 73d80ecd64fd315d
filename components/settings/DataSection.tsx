import CircleCheck from "lucide-react-native/icons/circle-check"
import Download from "lucide-react-native/icons/download"
import Share from "lucide-react-native/icons/share"
import Trash from "lucide-react-native/icons/trash-2"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { ActionRow } from "@/components/ui/ActionRow"
import { Card } from "@/components/ui/Card"
import { Notice } from "@/components/ui/Notice"
import { Section } from "@/components/ui/Section"
import { Separator } from "@/components/ui/Separator"
import { selectIsReadOnly } from "@/lib/store/selectors"
import { useAppStore } from "@/lib/store/useAppStore"

import { useDataActions } from "./useDataActions"

export function DataSection(): ReactNode {
  const { t } = useTranslation()
  const isReadOnly = useAppStore(selectIsReadOnly)
  const { outcome, exportAction, importAction, deleteAllAction } = useDataActions()

  return (
    <Section title={t("settings.dataSection")}>
      {outcome && (
        <Notice
          icon={outcome.isSuccess ? CircleCheck : TriangleAlert}
          hue={outcome.isSuccess ? "green" : "destructive"}
          title={outcome.title}
          message={outcome.message}
        />
      )}
      <Card>
        <ActionRow
          icon={Share}
          label={t("backup.export")}
          isBusy={exportAction.isPending}
          isDisabled={isReadOnly}
          onPress={exportAction.runAction}
        />
        <Separator inset="text" />
        <ActionRow
          icon={Download}
          label={t("backup.import")}
          isBusy={importAction.isPending}
          isDisabled={isReadOnly}
          onPress={importAction.runAction}
        />
        <Separator inset="text" />
        <ActionRow
          icon={Trash}
          label={t("settings.deleteAll")}
          hue="destructive"
          onPress={deleteAllAction.runAction}
        />
      </Card>
    </Section>
  )
}
