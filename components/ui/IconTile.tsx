import type { LucideIcon } from "lucide-react-native"
import type { ReactNode } from "react"
import { View } from "react-native"

import { type Hue, HUE_CLASSES } from "@/lib/theme/hues"

import { Icon } from "./Icon"
import { Spinner } from "./Spinner"

type Props = { icon: LucideIcon; hue: Hue; isBusy?: boolean }

export function IconTile({ icon, hue, isBusy }: Props): ReactNode {
  const color = `${hue}-foreground` as const
  return (
    <View
      className={`size-11 items-center justify-center rounded-control ${HUE_CLASSES[hue].subtle}`}
    >
      {isBusy ? <Spinner color={color} /> : <Icon icon={icon} color={color} size={22} />}
    </View>
  )
}
