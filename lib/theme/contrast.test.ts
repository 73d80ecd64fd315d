import { readFileSync } from "node:fs"

import { describe, expect, it } from "vitest"
import { hex as calculateContrastRatio } from "wcag-contrast"

import { HUE_CLASSES } from "./hues"

const [sharedCss, lightCss, darkCss] = readFileSync("global.css", "utf8").split(/@variant \w+/)

/** Each pair is a text token and the token of a surface that it appears on. */
const TOKEN_PAIRS = [
  ...["background", "card", "muted"].flatMap(surface => [
    ["foreground", surface],
    ["muted-foreground", surface],
  ]),
  ["foreground", "thumb"],
  ...Object.keys(HUE_CLASSES).flatMap(hue => [
    ["white", hue],
    [`${hue}-foreground`, `${hue}-subtle`],
    [`${hue}-foreground`, "card"],
    [`${hue}-foreground`, "background"],
  ]),
]

describe.each([
  ["light", lightCss],
  ["dark", darkCss],
])("%s theme", (_, themeCss) => {
  const getColor = (token: string) =>
    `${sharedCss}${themeCss}`.match(new RegExp(`--color-${token}: (#\\w{6})`))![1]!

  it.each(TOKEN_PAIRS)("has a contrast of 4.5:1 for %s on %s", (text, surface) => {
    expect(calculateContrastRatio(getColor(text), getColor(surface))).toBeGreaterThanOrEqual(4.5)
  })
})
