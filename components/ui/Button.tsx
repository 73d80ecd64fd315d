import type { LucideIcon } from "lucide-react-native"
import type { ReactNode } from "react"
import { View } from "react-native"

import type { Hue } from "@/lib/theme/hues"

import { Icon } from "./Icon"
import { RaisedPressable } from "./RaisedPressable"
import { Spinner } from "./Spinner"
import { Text } from "./Text"

const SIZE_CLASSES = {
  large: { radius: "rounded-button", face: "min-h-13 gap-2 px-5 py-2", label: "text-body" },
  small: { radius: "rounded-control", face: "min-h-10 gap-2 px-4 py-1", label: "text-control" },
}

type Props = {
  label: string
  hue?: Hue
  size?: keyof typeof SIZE_CLASSES
  icon?: LucideIcon
  isBusy?: boolean
  isDisabled?: boolean
  onPress: () => void
}

export function Button({
  label,
  hue = "teal",
  size = "large",
  icon,
  isBusy = false,
  isDisabled = false,
  onPress,
}: Props): ReactNode {
  const classes = SIZE_CLASSES[size]
  return (
    <RaisedPressable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled}
      hue={hue}
      className="max-w-full"
      radiusClassName={classes.radius}
      faceClassName={classes.face}
      onPress={onPress}
    >
      {icon && <Icon icon={icon} color="white" strokeWidth={2.5} />}
      <Text
        variant="strong"
        className={`shrink text-center text-white ${classes.label} ${isBusy ? "opacity-0" : ""}`}
      >
        {label}
      </Text>
      {isBusy && (
        <View className="absolute inset-0 items-center justify-center">
          <Spinner color="white" />
        </View>
      )}
    </RaisedPressable>
  )
}
