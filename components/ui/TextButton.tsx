import type { ReactNode } from "react"
import { Pressable } from "react-native"

import { Text } from "./Text"

type Props = { label: string; labelClassName: string; onPress: () => void }

export function TextButton({ label, labelClassName, onPress }: Props): ReactNode {
  return (
    <Pressable
      role="button"
      className="min-h-11 min-w-11 shrink justify-center px-1 active:opacity-50"
      onPress={onPress}
    >
      <Text variant="control" className={labelClassName}>
        {label}
      </Text>
    </Pressable>
  )
}
