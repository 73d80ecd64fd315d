import Check from "lucide-react-native/icons/check"
import type { ReactNode } from "react"
import { Pressable, View } from "react-native"

import { type Hue, HUE_CLASSES } from "@/lib/theme/hues"
import { mergeClasses } from "@/lib/theme/mergeClasses"

import { Icon } from "./Icon"
import { Text } from "./Text"

type Props = {
  label: string
  detail?: string
  leading?: ReactNode
  hue?: Hue
  isSelected: boolean
  onPress: () => void
}

export function RadioRow({
  label,
  detail,
  leading,
  hue = "teal",
  isSelected,
  onPress,
}: Props): ReactNode {
  const { subtle, text } = HUE_CLASSES[hue]
  return (
    <Pressable
      role="radio"
      aria-label={label}
      accessibilityValue={{ text: detail }}
      aria-checked={isSelected}
      className={`flex-row items-center gap-3 px-4 py-3.5 ${isSelected ? subtle : "active:bg-muted"}`}
      onPress={onPress}
    >
      {leading && <View className="w-6 items-center">{leading}</View>}
      <Text className={mergeClasses("min-w-0 flex-1", isSelected && ["font-bold", text])}>
        {label}
      </Text>
      {detail && (
        <Text variant="detail" className={mergeClasses(isSelected && text)}>
          {detail}
        </Text>
      )}
      <View className="w-5">
        {isSelected && <Icon icon={Check} color={`${hue}-foreground`} strokeWidth={3} />}
      </View>
    </Pressable>
  )
}
