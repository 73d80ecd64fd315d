import type { ReactNode } from "react"
import { View } from "react-native"

import { Text } from "./Text"

type Props = { title: string; children: ReactNode }

export function Section({ title, children }: Props): ReactNode {
  return (
    <View className="gap-2 pt-1">
      <Text role="heading" variant="label" className="px-1">
        {title}
      </Text>
      {children}
    </View>
  )
}
