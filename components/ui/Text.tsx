import type { ReactNode } from "react"
import { Text as NativeText, type TextProps } from "react-native"

import { mergeClasses } from "@/lib/theme/mergeClasses"

const VARIANT_CLASSES = {
  title: "font-extrabold text-title tracking-tight",
  heading: "font-extrabold text-heading tracking-tight",
  strong: "font-bold text-body",
  body: "font-normal text-body",
  control: "font-semibold text-control",
  label: "font-bold text-detail text-muted-foreground",
  detail: "font-normal text-detail text-muted-foreground",
}

// Titles are already large: scaled further, a single word no longer fits on a line.
const MAX_TITLE_FONT_SCALE = 1.4

type Props = TextProps & { variant?: keyof typeof VARIANT_CLASSES }

export function Text({ variant = "body", className, ...props }: Props): ReactNode {
  const isTitle = variant === "title" || variant === "heading"
  return (
    <NativeText
      className={mergeClasses("text-foreground", VARIANT_CLASSES[variant], className)}
      maxFontSizeMultiplier={isTitle ? MAX_TITLE_FONT_SCALE : undefined}
      {...props}
    />
  )
}
