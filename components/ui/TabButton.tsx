import type { LucideIcon } from "lucide-react-native"
import type { ReactNode } from "react"
import { Platform, Pressable, View } from "react-native"

import { Icon } from "./Icon"
import { Text } from "./Text"

const BADGE_CLASSES = {
  accent: { background: "bg-teal", text: "text-white" },
  neutral: { background: "bg-muted-foreground", text: "text-card" },
}

// The tab bar has a fixed height. iOS enlarges a tab on long press through its content viewer.
const MAX_FONT_SCALE = 1.25

/** label is the spoken form of count. */
type Badge = { count: number; label: string; variant: keyof typeof BADGE_CLASSES }

type Props = {
  icon: LucideIcon
  label: string
  badge?: Badge
  isSelected: boolean
  onPress: () => void
}

function TabBadge({ count, variant }: Badge): ReactNode {
  const { background, text } = BADGE_CLASSES[variant]
  return (
    <View className="absolute -top-1.5 left-8.5 w-20 items-start">
      <View className={`min-w-6 rounded-full border-2 border-card px-1.5 py-0.5 ${background}`}>
        <Text
          className={`text-center font-bold text-caption ${text}`}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {count}
        </Text>
      </View>
    </View>
  )
}

export function TabButton({ icon, label, badge, isSelected, onPress }: Props): ReactNode {
  const hasBadge = badge !== undefined && badge.count > 0
  return (
    <Pressable
      // VoiceOver has no trait for the role "tab".
      role={Platform.OS === "ios" ? "button" : "tab"}
      aria-label={hasBadge ? `${label}, ${badge.label}` : label}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      className="flex-1 items-center justify-center gap-0.5 pt-1 active:opacity-60"
      onPress={onPress}
    >
      <View
        className={`h-8 w-15 items-center justify-center rounded-full ${isSelected ? "bg-teal-subtle" : "bg-card"}`}
      >
        <Icon icon={icon} color={isSelected ? "teal-foreground" : "muted-foreground"} size={22} />
        {hasBadge && <TabBadge {...badge} />}
      </View>
      <Text
        className={`text-caption ${isSelected ? "font-bold text-teal-foreground" : "font-semibold text-muted-foreground"}`}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {label}
      </Text>
    </Pressable>
  )
}
