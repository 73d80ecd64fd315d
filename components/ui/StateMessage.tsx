import type { LucideIcon } from "lucide-react-native"
import type { ReactNode } from "react"
import { useWindowDimensions, View } from "react-native"

import { type Hue, HUE_CLASSES } from "@/lib/theme/hues"

import { Icon } from "./Icon"
import { Spinner } from "./Spinner"
import { Text } from "./Text"

const RING_CLASSES = {
  regular: ["size-49", "size-37", "size-25"],
  compact: ["size-39", "size-30", "size-22"],
}

const MIN_REGULAR_WINDOW_HEIGHT = 700

export type StateMessageProps = {
  icon: LucideIcon | "spinner"
  hue: Hue
  title: string
  message: string
  isCompact?: boolean
  /** Buttons below the message. */
  children?: ReactNode
}

/** An icon inside concentric rings, above a title, a message and buttons. */
export function StateMessage({
  icon,
  hue,
  title,
  message,
  isCompact,
  children,
}: StateMessageProps): ReactNode {
  const isShortWindow = useWindowDimensions().height < MIN_REGULAR_WINDOW_HEIGHT
  const ringClasses = RING_CLASSES[isCompact || isShortWindow ? "compact" : "regular"]
  const { base, shadow } = HUE_CLASSES[hue]

  return (
    <View className="w-full max-w-100 items-center self-center px-3 py-4">
      <View aria-hidden className={`items-center justify-center ${ringClasses[0]}`}>
        {ringClasses.map(size => (
          <View key={size} className={`absolute rounded-full opacity-10 ${size} ${base}`} />
        ))}
        <View className={`rounded-add pb-1 ${shadow}`}>
          <View className={`h-16 w-17 items-center justify-center rounded-add ${base}`}>
            {icon === "spinner" ? (
              <Spinner color="white" size="large" />
            ) : (
              <Icon icon={icon} color="white" size={34} />
            )}
          </View>
        </View>
      </View>
      <Text role="heading" variant="heading" className="mt-3 max-w-full text-center">
        {title}
      </Text>
      <Text className="mt-2 max-w-full text-center text-muted-foreground">{message}</Text>
      {children && <View className="mt-5 gap-2.5 self-stretch px-1">{children}</View>}
    </View>
  )
}
