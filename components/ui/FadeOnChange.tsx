import { type ReactNode, useLayoutEffect, useRef } from "react"
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated"

type Props = { value: string; children: ReactNode }

/** Fades children in each time value changes, without remounting them. */
export function FadeOnChange({ value, children }: Props): ReactNode {
  const opacity = useSharedValue(1)
  const style = useAnimatedStyle(() => ({ flex: 1, opacity: opacity.get() }))
  const previousValue = useRef(value)

  useLayoutEffect(() => {
    if (previousValue.current === value) return
    previousValue.current = value
    opacity.set(withSequence(withTiming(0.3, { duration: 0 }), withTiming(1, { duration: 220 })))
  }, [value, opacity])

  return <Animated.View style={style}>{children}</Animated.View>
}
