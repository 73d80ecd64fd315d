import type { ReactNode } from "react"
import { Pressable, Switch, View } from "react-native"

import { useColors } from "@/lib/theme/colors"
import type { Hue } from "@/lib/theme/hues"

import { Text } from "./Text"

type Props = {
  label: string
  detail?: string
  hue?: Hue
  value: boolean
  onChange: (value: boolean) => void
}

/** The whole row is the control, because the platform's switch is under 44 points high. */
export function SwitchRow({ label, detail, hue = "teal", value, onChange }: Props): ReactNode {
  const colors = useColors()
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={detail}
      className="min-h-13 flex-row items-center gap-3 px-4 py-2.5 active:bg-muted"
      onPress={() => onChange(!value)}
    >
      <View className="flex-1">
        <Text>{label}</Text>
        {detail && <Text variant="detail">{detail}</Text>}
      </View>
      <View aria-hidden className="pointer-events-none">
        <Switch
          value={value}
          onValueChange={onChange}
          thumbColor={colors.white}
          trackColor={{ true: colors[hue], false: colors["muted-foreground"] }}
        />
      </View>
    </Pressable>
  )
}
