import type { LucideIcon } from "lucide-react-native"
import type { ReactNode } from "react"
import { View } from "react-native"

import { type Hue, HUE_CLASSES } from "@/lib/theme/hues"

import { Icon } from "./Icon"
import { Text } from "./Text"
import { useAnnouncement } from "./useAnnouncement"

type Props = {
  icon: LucideIcon
  hue: Hue
  title?: string
  message?: string
  /** Buttons. They sit beside the text, or below it when they do not fit. */
  children?: ReactNode
}

export function Notice({ icon, hue, title, message, children }: Props): ReactNode {
  const { subtle, text } = HUE_CLASSES[hue]
  useAnnouncement(title ?? message)

  return (
    <View
      role="alert"
      className={`flex-row flex-wrap items-center justify-end gap-x-3 gap-y-2 rounded-card px-4 py-3.5 ${subtle}`}
    >
      <View className="grow basis-52 flex-row items-center gap-3">
        <Icon icon={icon} color={`${hue}-foreground`} size={22} />
        <View className="flex-1 gap-0.5">
          {title && (
            <Text variant="strong" className={text}>
              {title}
            </Text>
          )}
          {message && (
            <Text variant="control" className={`font-normal ${text}`}>
              {message}
            </Text>
          )}
        </View>
      </View>
      {children && (
        <View className="max-w-full flex-row flex-wrap items-center justify-end gap-x-3">
          {children}
        </View>
      )}
    </View>
  )
}
