import type { ReactNode } from "react"
import { View } from "react-native"

/** Each inset aligns the line with the text of the row. */
const INSET_CLASSES = { text: "ml-4", icon: "ml-13", tile: "ml-18" }

type Props = { inset: keyof typeof INSET_CLASSES }

export function Separator({ inset }: Props): ReactNode {
  return <View className={`h-px bg-border ${INSET_CLASSES[inset]}`} />
}
