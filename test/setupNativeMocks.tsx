import { createRequire } from "node:module"

import { cleanup } from "@testing-library/react-native"
import { type ReactNode, type Ref, useImperativeHandle } from "react"
import { View } from "react-native"
import { afterEach, beforeEach, vi } from "vitest"

// Only libraries that need native code or the Metro bundler are mocked, never the app's modules.

vi.mock("uniwind", () => ({
  Uniwind: { setTheme: vi.fn() },
  useUniwind: () => ({ theme: "light" }),
  useCSSVariable: (names: string[]) => names.map(() => "#000000"),
}))

vi.mock("expo-haptics", () => ({
  ImpactFeedbackStyle: { Light: "light" },
  AndroidHaptics: { Context_Click: "context-click", Clock_Tick: "clock-tick" },
  performAndroidHapticsAsync: vi.fn(),
  impactAsync: vi.fn(),
  selectionAsync: vi.fn(),
}))

vi.mock("expo-localization", () => ({
  useLocales: vi.fn(() => [{ languageCode: "en", regionCode: "GB" }]),
  useCalendars: () => [{ uses24hourClock: true }],
}))

vi.mock("expo-constants", () => ({ default: { expoConfig: { version: "1.2.3" } } }))

vi.mock("expo-font", () => ({ useFonts: vi.fn(() => [true, null]) }))

vi.mock("expo-navigation-bar", () => ({ NavigationBar: () => null }))

vi.mock("expo-splash-screen", () => ({ preventAutoHideAsync: vi.fn(), hide: vi.fn() }))

vi.mock("expo-system-ui", () => ({ setBackgroundColorAsync: vi.fn() }))

type SwipeableProps = { ref: Ref<unknown>; children: ReactNode }

// Keeps the callbacks as props, so that tests can fire them. Playwright covers the real gesture.
vi.mock("react-native-gesture-handler/ReanimatedSwipeable", () => ({
  default: function Swipeable({ ref, ...props }: SwipeableProps) {
    useImperativeHandle(ref, () => ({ close: vi.fn() }))
    return <View {...props} />
  },
}))

// FlashList renders every row unless it can measure. This mirrors the library's own Jest setup.
Object.assign(
  createRequire(import.meta.url)("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  {
    measureParentSize: () => ({ width: 390, height: 844 }),
    measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
    measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 52 }),
  }
)

beforeEach(() => {
  vi.useFakeTimers({ now: new Date(2026, 5, 15, 10, 0) })
})

afterEach(async () => {
  await cleanup()
  vi.useRealTimers()
})
