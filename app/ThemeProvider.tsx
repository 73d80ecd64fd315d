import { NavigationBar } from "expo-navigation-bar"
import { StatusBar } from "expo-status-bar"
import { setBackgroundColorAsync } from "expo-system-ui"
import { type ReactNode, useEffect, useLayoutEffect } from "react"
import { Uniwind, useCSSVariable, useUniwind } from "uniwind"

import { useAppStore } from "@/lib/store/useAppStore"
import { COLOR_TOKENS, type Colors, ColorsContext } from "@/lib/theme/colors"

const VARIABLE_NAMES = COLOR_TOKENS.map(token => `--color-${token}`)

export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const themeSetting = useAppStore(state => state.settings.theme)
  const { theme } = useUniwind()
  const values = useCSSVariable(VARIABLE_NAMES)
  const colors = Object.fromEntries(
    COLOR_TOKENS.map((token, index) => [token, values[index]])
  ) as Colors

  useLayoutEffect(() => Uniwind.setTheme(themeSetting), [themeSetting])

  useEffect(() => {
    // The root view shows behind screen transitions and the keyboard.
    void setBackgroundColorAsync(colors.background)
  }, [colors.background])

  return (
    <ColorsContext value={colors}>
      <StatusBar style={theme === "dark" ? "light" : "dark"} />
      <NavigationBar style="auto" />
      {children}
    </ColorsContext>
  )
}
