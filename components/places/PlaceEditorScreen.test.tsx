import { screen } from "@testing-library/react-native"
import { describe, expect, it, vi } from "vitest"

import { createTestPlace, HOME, HOME_MEMO, OFFICE } from "@/test/records"
import { advanceTime, renderApp, restartApp, setAppState } from "@/test/renderApp"
import type { TestOptions, TestServices } from "@/test/testServices"
import {
  getBadgeCount,
  openTab,
  pressButton,
  pressButtonTwice,
  pressRadio,
  typeText,
} from "@/test/userActions"

async function openEditor(buttonName: string | RegExp, options: TestOptions = {}) {
  const services = await renderApp(options)
  await openTab("Places")
  await pressButton(buttonName)
  return services
}

const denyPermission = ({ locationSource }: TestServices) => locationSource.setPermission("denied")

describe("a new place", () => {
  it("shows the coordinates and accuracy of a fresh fix", async () => {
    await openEditor("Add place")

    expect(screen.getByText("48.00000, 11.00000")).toBeOnTheScreen()
    expect(screen.getByText("±12 m · 10:00")).toBeOnTheScreen()
  })

  it("takes the least used color", async () => {
    await openEditor("Add place", { places: [HOME, OFFICE] })

    expect(screen.getByRole("radio", { name: "Violet" })).toBeChecked()
  })

  it("is created once on a double tap", async () => {
    await openEditor("Add place")

    await pressButtonTwice("Save")

    expect(screen.getAllByText("Test Street 1")).toHaveLength(1)
  })

  it.each([
    { accuracyM: 200, expectedPromptCount: 0 },
    { accuracyM: 201, expectedPromptCount: 1 },
    { accuracyM: null, expectedPromptCount: 1 },
  ])(
    "asks $expectedPromptCount times for confirmation at accuracyM=$accuracyM",
    async ({ accuracyM, expectedPromptCount }) => {
      const { showConfirmation } = await openEditor("Add place", {
        position: { ...HOME, accuracyM },
      })

      await pressButton("Save")

      expect(showConfirmation).toHaveBeenCalledTimes(expectedPromptCount)
    }
  )

  it("cannot be saved while the permission is denied", async () => {
    await openEditor("Add place", { configureServices: denyPermission })

    expect(screen.getByText("Location access is off")).toBeOnTheScreen()
    expect(screen.getByRole("button", { name: "Save" })).toBeDisabled()
  })

  it("gets its fix when the user returns from granting the permission", async () => {
    await openEditor("Add place", { configureServices: denyPermission })

    await pressButton("Open settings")
    await setAppState("background")
    await setAppState("active")

    expect(screen.getByRole("button", { name: "Save" })).toBeEnabled()
  })

  it("shows the locating state while the fix after a granted permission is pending", async () => {
    const { locationSource } = await openEditor("Add place", { configureServices: denyPermission })
    locationSource.setMode("timeout")

    await pressButton("Open settings")
    await setAppState("background")
    await setAppState("active")

    expect(screen.getByText("Finding your position…")).toBeOnTheScreen()
  })

  it("gets its fix on Retry after a failure", async () => {
    const { locationSource } = await openEditor("Add place", {
      configureServices: services => services.locationSource.setMode("error"),
    })
    locationSource.setMode("ok")

    await pressButton("Retry")

    expect(screen.getByRole("button", { name: "Save" })).toBeEnabled()
  })
})

describe("name", () => {
  it("is suggested by one geocoder call", async () => {
    const { geocoder } = await openEditor("Add place", {
      position: { ...HOME, accuracyM: 350 },
      configureServices: services => vi.spyOn(services.geocoder, "suggestName"),
    })

    await pressButton("Update to my current position")

    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Test Street 1")
    expect(geocoder.suggestName).toHaveBeenCalledOnce()
  })

  it("stays empty when the suggestion takes over 4 s", async () => {
    await openEditor("Add place", { configureServices: ({ geocoder }) => geocoder.setMode("slow") })

    await advanceTime(5_000)

    expect(screen.getByText("No suggestion")).toBeOnTheScreen()
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("")
  })

  it("is not replaced by a suggestion once the user has typed", async () => {
    const suggestion = Promise.withResolvers<string>()
    await openEditor("Add place", {
      configureServices: ({ geocoder }) =>
        vi.spyOn(geocoder, "suggestName").mockReturnValue(suggestion.promise),
    })
    await typeText("Name", "Gym")

    suggestion.resolve("Test Street 1")
    await advanceTime()

    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Gym")
  })

  it("is refused when another place has it in a different case", async () => {
    await openEditor("Add place", { places: [createTestPlace("Аптека", 48)] })

    await typeText("Name", " аптека ")
    await pressButton("Save")

    expect(screen.getByText("A place with this name exists")).toBeOnTheScreen()
  })
})

describe("an existing place", () => {
  const MOVED_OPTIONS = { places: [HOME], position: OFFICE }

  it("can be renamed to its own name in another case, without the permission", async () => {
    await openEditor(/^Home/, { places: [HOME], configureServices: denyPermission })

    await typeText("Name", "HOME")
    await pressButton("Save")

    expect(screen.getByRole("button", { name: /^HOME/ })).toBeOnTheScreen()
  })

  it("keeps a changed color", async () => {
    await openEditor(/^Home/, { places: [HOME] })
    await pressRadio("Pink")
    await pressButton("Save")

    await pressButton(/^Home/)

    expect(screen.getByRole("radio", { name: "Pink" })).toBeChecked()
  })

  it("shows how far an update moves it, and stores nothing before Save", async () => {
    const { storage } = await openEditor(/^Home/, MOVED_OPTIONS)

    await pressButton("Update to my current position")

    expect(screen.getByText("±12 m · moves the place by 2.0 km")).toBeOnTheScreen()
    expect(storage.setItem).not.toHaveBeenCalled()
  })

  it("moves to the updated position on Save", async () => {
    const services = await openEditor(/^Home/, MOVED_OPTIONS)
    await pressButton("Update to my current position")

    await pressButton("Save")
    await restartApp(services)

    expect(screen.getByText("Home · 0 m")).toBeOnTheScreen()
  })

  it("stays in the editor when an approximate update is not confirmed", async () => {
    const { showConfirmation } = await openEditor(/^Home/, {
      places: [HOME],
      position: { ...OFFICE, accuracyM: 350 },
    })
    showConfirmation.mockResolvedValue(false)
    await pressButton("Update to my current position")

    await pressButton("Save")

    expect(screen.getByText("Edit place")).toBeOnTheScreen()
  })

  it("asks before discarding an updated position", async () => {
    const { showConfirmation } = await openEditor(/^Home/, MOVED_OPTIONS)
    await pressButton("Update to my current position")

    await pressButton("Cancel")

    expect(showConfirmation.mock.lastCall?.[0].title).toBe("Discard changes?")
  })

  it("is deleted together with its memos", async () => {
    await openEditor(/^Home/, { places: [HOME], memos: [HOME_MEMO] })

    await pressButton("Delete place")

    expect(screen.getByText("No places yet")).toBeOnTheScreen()
    expect(getBadgeCount("Memos")).toBeNull()
  })
})
