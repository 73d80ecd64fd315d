import type { ReactNode } from "react"
import { View } from "react-native"

import { Text } from "./Text"

type Props = { title: string; leading: ReactNode; trailing?: ReactNode }

/** The side slots take equal shares of the free width, which centers the title. */
export function NavigationHeader({ title, leading, trailing }: Props): ReactNode {
  return (
    <View className="flex-row items-center px-4 pb-2">
      <View className="max-w-[38%] min-w-11 grow basis-auto items-start">{leading}</View>
      <Text
        role="heading"
        variant="strong"
        className="shrink px-2 text-center"
        maxFontSizeMultiplier={1.3}
      >
        {title}
      </Text>
      <View className="max-w-[38%] min-w-11 grow basis-auto items-end">{trailing}</View>
    </View>
  )
}
