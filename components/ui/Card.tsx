import type { ReactNode } from "react"
import { View, type ViewProps } from "react-native"

import { mergeClasses } from "@/lib/theme/mergeClasses"

type Props = ViewProps & { hasRoundedTop?: boolean; hasRoundedBottom?: boolean }

/** In a virtualized list each row is a Card, and only the first and last are rounded. */
export function Card({
  hasRoundedTop = true,
  hasRoundedBottom = true,
  className,
  ...props
}: Props): ReactNode {
  return (
    <View
      className={mergeClasses(
        "overflow-hidden bg-card",
        hasRoundedTop && "rounded-t-card",
        hasRoundedBottom && "rounded-b-card",
        className
      )}
      {...props}
    />
  )
}
