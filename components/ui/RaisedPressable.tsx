import type { ReactNode } from "react"
import { Pressable, type PressableProps, View } from "react-native"
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated"

import { type Hue, HUE_CLASSES } from "@/lib/theme/hues"
import { mergeClasses } from "@/lib/theme/mergeClasses"
import { SHORT_SPRING } from "@/lib/theme/motion"

const EDGE_HEIGHT = 4

type Props = Omit<PressableProps, "children"> & {
  hue: Hue
  radiusClassName: string
  faceClassName: string
  children: ReactNode
}

/** A colored face above a darker edge. While pressed, the face moves down onto the edge. */
export function RaisedPressable({
  hue,
  radiusClassName,
  faceClassName,
  className,
  children,
  ...props
}: Props): ReactNode {
  const offsetY = useSharedValue(0)
  const faceStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }))

  return (
    <Pressable
      role="button"
      className={mergeClasses(props.disabled && "opacity-40", className)}
      onPressIn={() => offsetY.set(withSpring(EDGE_HEIGHT, SHORT_SPRING))}
      onPressOut={() => offsetY.set(withSpring(0, SHORT_SPRING))}
      {...props}
    >
      <View className="pb-1">
        <View
          className={`absolute inset-x-0 top-1 bottom-0 ${radiusClassName} ${HUE_CLASSES[hue].shadow}`}
        />
        <Animated.View style={faceStyle}>
          <View
            className={`flex-row items-center justify-center ${radiusClassName} ${HUE_CLASSES[hue].base} ${faceClassName}`}
          >
            {children}
          </View>
        </Animated.View>
      </View>
    </Pressable>
  )
}
