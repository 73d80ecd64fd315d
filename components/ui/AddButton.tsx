import Plus from "lucide-react-native/icons/plus"
import type { ReactNode } from "react"

import type { Hue } from "@/lib/theme/hues"

import { Icon } from "./Icon"
import { RaisedPressable } from "./RaisedPressable"

type Props = { label: string; hue?: Hue; onPress: () => void }

export function AddButton({ label, hue = "teal", onPress }: Props): ReactNode {
  return (
    <RaisedPressable
      aria-label={label}
      hue={hue}
      className="absolute right-5 bottom-4"
      radiusClassName="rounded-add"
      faceClassName="size-15"
      onPress={onPress}
    >
      <Icon icon={Plus} color="white" size={28} strokeWidth={2.5} />
    </RaisedPressable>
  )
}
