import type { ReactNode } from "react"
import { ActivityIndicator } from "react-native"

import { type ColorToken, useColors } from "@/lib/theme/colors"

type Props = { color: ColorToken; size?: "small" | "large" }

/** Hidden from screen readers: the text or control beside it states what is busy. */
export function Spinner({ color, size = "small" }: Props): ReactNode {
  const colors = useColors()
  return <ActivityIndicator aria-hidden color={colors[color]} size={size} />
}
