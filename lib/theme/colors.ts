import { createContext, use } from "react"

import { type Hue, HUE_CLASSES } from "./hues"

const NEUTRAL_TOKENS = [
  "background",
  "card",
  "foreground",
  "muted",
  "muted-foreground",
  "border",
  "white",
] as const

export type ColorToken = (typeof NEUTRAL_TOKENS)[number] | Hue | `${Hue}-foreground`

/** The tokens of global.css that components pass as props, where a class name cannot apply. */
export const COLOR_TOKENS = [
  ...NEUTRAL_TOKENS,
  ...Object.keys(HUE_CLASSES).flatMap(hue => [hue, `${hue}-foreground`]),
] as ColorToken[]

export type Colors = Record<ColorToken, string>

export const ColorsContext = createContext<Colors | null>(null)

export function useColors(): Colors {
  const colors = use(ColorsContext)
  if (!colors) throw new Error("useColors requires a ColorsContext provider")
  return colors
}
