import type { ComponentProps, ReactNode } from "react"
import { TextInput as NativeTextInput } from "react-native"

import { useColors } from "@/lib/theme/colors"
import { mergeClasses } from "@/lib/theme/mergeClasses"

/** maxLength is excluded: it counts UTF-16 units and cuts pasted text without a message. */
type Props = Omit<ComponentProps<typeof NativeTextInput>, "maxLength">

export function TextInput({ className, ...props }: Props): ReactNode {
  const colors = useColors()
  return (
    <NativeTextInput
      className={mergeClasses("font-normal text-foreground outline-0 outline-solid", className)}
      cursorColor={colors["teal-foreground"]}
      placeholderTextColor={colors["muted-foreground"]}
      {...props}
    />
  )
}
