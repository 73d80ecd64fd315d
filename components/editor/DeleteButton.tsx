import Trash from "lucide-react-native/icons/trash-2"
import type { ReactNode } from "react"

import { ActionRow } from "@/components/ui/ActionRow"
import { Card } from "@/components/ui/Card"

type Props = { label: string; onPress: () => void }

export function DeleteButton({ label, onPress }: Props): ReactNode {
  return (
    <Card>
      <ActionRow icon={Trash} label={label} hue="destructive" isCentered onPress={onPress} />
    </Card>
  )
}
