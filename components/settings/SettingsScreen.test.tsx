import { fireEvent, screen } from "@testing-library/react-native"
import { type Locale, useLocales } from "expo-localization"
import { Uniwind } from "uniwind"
import { describe, expect, it, vi } from "vitest"

import { createTestMemos, HOME, OFFICE } from "@/test/records"
import { renderApp, restartApp } from "@/test/renderApp"
import { changeSettings, pressButton, pressRadio, slideRange } from "@/test/userActions"

function setDeviceLocale(languageCode: string, regionCode: string) {
  vi.mocked(useLocales).mockReturnValue([{ languageCode, regionCode } as Locale])
}

it("keeps a changed setting after a restart", async () => {
  const services = await renderApp()
  await changeSettings(() => slideRange(750))

  await restartApp(services)
  await pressButton("Settings")

  expect(screen.getByText("750 m")).toBeOnTheScreen()
})

it("moves the range by one step on a screen reader's increment", async () => {
  await renderApp()
  await pressButton("Settings")

  await fireEvent(screen.getByLabelText("Range"), "accessibilityAction", {
    nativeEvent: { actionName: "increment" },
  })

  expect(screen.getByLabelText("Range")).toHaveAccessibilityValue({ text: "750\u00a0m" })
})

it("applies the theme at once", async () => {
  await renderApp()

  await changeSettings(() => pressRadio("Dark"))

  expect(Uniwind.setTheme).toHaveBeenLastCalledWith("dark")
})

it("shows the version", async () => {
  await renderApp()

  await pressButton("Settings")

  expect(screen.getByText("Hereabouts 1.2.3")).toBeOnTheScreen()
})

describe("language", () => {
  it("follows the device by default, with its plurals and decimal separator", async () => {
    setDeviceLocale("de", "DE")

    await renderApp({
      places: [OFFICE],
      memos: createTestMemos(2, OFFICE),
      settings: { maxRangeM: 5000 },
    })

    expect(screen.getByText("Office · 2,0 km")).toBeOnTheScreen()
    expect(screen.getByText("2 Dinge zu erledigen")).toBeOnTheScreen()
  })

  it("changes at once when the setting overrides it", async () => {
    await renderApp({ places: [HOME] })
    await pressButton("Settings")
    await pressButton(/^Language/)

    await pressRadio("Français")

    expect(screen.getByRole("heading", { name: "Langue" })).toBeOnTheScreen()
  })
})
