import { screen } from "@testing-library/react-native"
import { useFonts } from "expo-font"
import * as SplashScreen from "expo-splash-screen"
import { describe, expect, it, vi } from "vitest"

import { createTestMemos, HOME } from "@/test/records"
import { advanceTime, renderApp, setAppState } from "@/test/renderApp"
import { getMemoTexts, getTab, pressButton } from "@/test/userActions"

const DATA = { places: [HOME], memos: createTestMemos(2, HOME) }

describe("splash screen", () => {
  it("stays until the stored data has loaded", async () => {
    const read = Promise.withResolvers<null>()
    await renderApp({
      configureServices: ({ storage }) => storage.getItem.mockReturnValue(read.promise),
    })
    expect(SplashScreen.hide).not.toHaveBeenCalled()

    read.resolve(null)
    await advanceTime()

    expect(SplashScreen.hide).toHaveBeenCalledOnce()
  })

  it("stays while the fonts are loading", async () => {
    vi.mocked(useFonts).mockReturnValue([false, null])

    await renderApp()

    expect(SplashScreen.hide).not.toHaveBeenCalled()
  })

  it("hides when the fonts fail to load", async () => {
    vi.mocked(useFonts).mockReturnValue([false, new Error("Font file is missing")])

    await renderApp()

    expect(SplashScreen.hide).toHaveBeenCalledOnce()
  })
})

it("includes the badge counts in the tabs' accessibility labels", async () => {
  await renderApp(DATA)

  expect(getTab("Nearby")).toHaveAccessibleName("Nearby, 2 open")
  expect(getTab("Memos")).toHaveAccessibleName("Memos, 2 memos")
})

it("takes no fix when the app returns from 'inactive'", async () => {
  const { locationSource } = await renderApp(DATA)
  const getFix = vi.spyOn(locationSource, "getFix")

  await setAppState("inactive")
  await setAppState("active")

  expect(getFix).not.toHaveBeenCalled()
})

it("recovers from a render error with the data intact", async () => {
  vi.spyOn(console, "error").mockImplementation(() => {})
  // The card formats the time of the fix, so an invalid date format makes it throw.
  const formatTime = vi.spyOn(Date.prototype, "toLocaleTimeString").mockImplementation(() => {
    throw new RangeError("Invalid time value")
  })
  await renderApp({ ...DATA, settings: { liveUpdates: false } })
  expect(screen.getByText("Something went wrong")).toBeOnTheScreen()
  formatTime.mockRestore()

  await pressButton("Try again")

  expect(getMemoTexts()).toEqual(["Memo 1", "Memo 2"])
})
