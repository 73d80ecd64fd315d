import Check from "lucide-react-native/icons/check"
import { type ReactNode, useEffect } from "react"
import { Pressable, View } from "react-native"
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated"

import { type Hue, HUE_CLASSES } from "@/lib/theme/hues"
import { BOUNCY_SPRING } from "@/lib/theme/motion"

import { Icon } from "./Icon"

type Props = {
  label: string
  hue: Hue
  isChecked: boolean
  /** True right after a tap. A recycled row that becomes checked must not animate. */
  isAnimated: boolean
  onPress: () => void
}

function ScaleIn({ children }: { children: ReactNode }): ReactNode {
  const scale = useSharedValue(0.6)
  const style = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }))
  useEffect(() => scale.set(withSpring(1, BOUNCY_SPRING)), [scale])
  return <Animated.View style={style}>{children}</Animated.View>
}

export function Checkbox({ label, hue, isChecked, isAnimated, onPress }: Props): ReactNode {
  const { base, border } = HUE_CLASSES[hue]
  const circle = isChecked ? (
    <View className={`size-6 items-center justify-center rounded-full ${base}`}>
      <Icon icon={Check} color="white" size={15} strokeWidth={3.5} />
    </View>
  ) : (
    <View className={`size-6 rounded-full border-2 ${border}`} />
  )

  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      className="w-13 py-3.5 pl-4 active:opacity-50"
      onPress={onPress}
    >
      <View className="size-6">
        {isChecked && isAnimated ? <ScaleIn>{circle}</ScaleIn> : circle}
      </View>
    </Pressable>
  )
}
