import Trash from "lucide-react-native/icons/trash-2"
import type { ReactNode } from "react"

import { ActionRow } from "@/components/ui/ActionRow"
import { Card } from "@/components/ui/Card"
import { selectIsReadOnly } from "@/lib/store/selectors"
import { useAppStore } from "@/lib/store/useAppStore"

type Props = { label: string; onPress: () => void }

export function DeleteButton({ label, onPress }: Props): ReactNode {
  const isReadOnly = useAppStore(selectIsReadOnly)
  return (
    <Card>
      <ActionRow
        icon={Trash}
        label={label}
        hue="destructive"
        isCentered
        isDisabled={isReadOnly}
        onPress={onPress}
      />
    </Card>
  )
}
