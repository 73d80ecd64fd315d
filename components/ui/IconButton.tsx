import type { LucideIcon } from "lucide-react-native"
import type { ReactNode } from "react"
import { Pressable } from "react-native"

import type { ColorToken } from "@/lib/theme/colors"

import { Icon } from "./Icon"
import { Spinner } from "./Spinner"

type Props = {
  icon: LucideIcon
  label: string
  color?: ColorToken
  size?: number
  isBusy?: boolean
  onPress: () => void
}

export function IconButton({
  icon,
  label,
  color = "muted-foreground",
  size = 24,
  isBusy = false,
  onPress,
}: Props): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      className="size-11 items-center justify-center active:opacity-50"
      onPress={onPress}
    >
      {isBusy ? <Spinner color={color} /> : <Icon icon={icon} color={color} size={size} />}
    </Pressable>
  )
}
