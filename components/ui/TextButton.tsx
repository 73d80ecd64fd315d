import type { ReactNode } from "react"
import { Pressable } from "react-native"

import { Text } from "./Text"

type Props = {
  label: string
  labelClassName: string
  /** If false, no parent can take over the touch once it has started. */
  isCancelable?: boolean
  onPress: () => void
}

export function TextButton({
  label,
  labelClassName,
  isCancelable = true,
  onPress,
}: Props): ReactNode {
  return (
    <Pressable
      role="button"
      cancelable={isCancelable}
      className="min-h-11 min-w-11 shrink justify-center px-1 active:opacity-50"
      onPress={onPress}
    >
      <Text variant="control" className={labelClassName}>
        {label}
      </Text>
    </Pressable>
  )
}
