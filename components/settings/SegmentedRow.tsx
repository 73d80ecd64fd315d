import type { ReactNode } from "react"
import { View } from "react-native"

import { SegmentedControl, type SegmentedControlProps } from "@/components/ui/SegmentedControl"
import { Text } from "@/components/ui/Text"

/** The label stacks above the control when they do not fit on one line. */
export function SegmentedRow<T extends string | number>(
  props: SegmentedControlProps<T>
): ReactNode {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 py-1.5 pr-2 pl-4">
      <Text className="py-2">{props.label}</Text>
      <SegmentedControl {...props} />
    </View>
  )
}
