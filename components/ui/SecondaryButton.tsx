import type { ReactNode } from "react"
import { Pressable } from "react-native"

import { Text } from "./Text"

type Props = { label: string; onPress: () => void }

export function SecondaryButton({ label, onPress }: Props): ReactNode {
  return (
    <Pressable
      role="button"
      className="min-h-13 justify-center rounded-button bg-card px-5 py-2 active:bg-muted"
      onPress={onPress}
    >
      <Text className="text-center font-semibold">{label}</Text>
    </Pressable>
  )
}
