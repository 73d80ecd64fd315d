import { type ReactNode, useState } from "react"
import { type LayoutRectangle, Pressable, View } from "react-native"
import Animated, { useAnimatedStyle, withSpring } from "react-native-reanimated"

import { playSelectionHaptic } from "@/lib/haptics/haptics"
import { SHORT_SPRING } from "@/lib/theme/motion"

import { Text } from "./Text"

export type SegmentedControlProps<T> = {
  label: string
  options: { value: T; label: string }[]
  value: T
  onChange: (value: T) => void
}

function Thumb({ x, width }: Pick<LayoutRectangle, "x" | "width">): ReactNode {
  const style = useAnimatedStyle(() => ({
    width: withSpring(width, SHORT_SPRING),
    transform: [{ translateX: withSpring(x, SHORT_SPRING) }],
  }))
  return (
    <Animated.View style={[{ position: "absolute", top: 0, bottom: 0, left: 0 }, style]}>
      <View className="m-[3px] flex-1 rounded-[10px] bg-thumb shadow-sm" />
    </Animated.View>
  )
}

export function SegmentedControl<T extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<T>): ReactNode {
  const [layouts, setLayouts] = useState<Record<string, LayoutRectangle>>({})
  const selectedLayout = layouts[String(value)]

  function selectValue(nextValue: T): void {
    if (nextValue === value) return
    playSelectionHaptic()
    onChange(nextValue)
  }

  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="max-w-full flex-row rounded-control bg-muted"
    >
      {selectedLayout && <Thumb x={selectedLayout.x} width={selectedLayout.width} />}
      {options.map(option => (
        <Pressable
          // A new label moves the segment, so the key forces a new layout event.
          key={option.label}
          role="radio"
          aria-checked={option.value === value}
          className="min-h-11 min-w-13 shrink items-center justify-center px-3.5 active:opacity-50"
          onLayout={({ nativeEvent: { layout } }) =>
            setLayouts(current => ({ ...current, [option.value]: layout }))
          }
          onPress={() => selectValue(option.value)}
        >
          <Text
            variant="control"
            className={option.value === value ? "text-foreground" : "text-muted-foreground"}
            maxFontSizeMultiplier={1.4}
          >
            {option.label}
          </Text>
        </Pressable>
      ))}
    </View>
  )
}
