import type { LucideIcon } from "lucide-react-native"
import type { ReactNode } from "react"

import { type ColorToken, useColors } from "@/lib/theme/colors"

type Props = { icon: LucideIcon; color?: ColorToken; size?: number; strokeWidth?: number }

export function Icon({
  icon: IconComponent,
  color = "muted-foreground",
  size = 20,
  strokeWidth = 2,
}: Props): ReactNode {
  const colors = useColors()
  return (
    <IconComponent
      color={colors[color]}
      size={size}
      strokeWidth={strokeWidth}
      style={{ flexShrink: 0 }}
    />
  )
}
