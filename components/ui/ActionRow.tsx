import type { LucideIcon } from "lucide-react-native"
import type { ReactNode } from "react"
import { Pressable, View } from "react-native"

import { type Hue, HUE_CLASSES } from "@/lib/theme/hues"
import { mergeClasses } from "@/lib/theme/mergeClasses"

import { Icon } from "./Icon"
import { Spinner } from "./Spinner"
import { Text } from "./Text"

type Props = {
  icon: LucideIcon
  label: string
  hue?: Hue
  isCentered?: boolean
  isBusy?: boolean
  isDisabled?: boolean
  onPress: () => void
}

export function ActionRow({
  icon,
  label,
  hue,
  isCentered = false,
  isBusy = false,
  isDisabled = false,
  onPress,
}: Props): ReactNode {
  const color = hue ? (`${hue}-foreground` as const) : "foreground"
  return (
    <Pressable
      role="button"
      aria-busy={isBusy}
      disabled={isDisabled}
      className={mergeClasses(
        "flex-row items-center gap-3 px-4 py-3.5 active:bg-muted",
        isCentered && "justify-center gap-2",
        isDisabled && "opacity-40"
      )}
      onPress={onPress}
    >
      <View className="w-6 items-center">
        {isBusy ? <Spinner color={color} /> : <Icon icon={icon} color={color} />}
      </View>
      <Text className={mergeClasses("shrink", hue && ["font-semibold", HUE_CLASSES[hue].text])}>
        {label}
      </Text>
    </Pressable>
  )
}
