import { screen } from "@testing-library/react-native"
import { describe, expect, it, vi } from "vitest"

import type { Fix } from "@/lib/location/fix"
import {
  createTestMemo,
  createTestPlaces,
  FAR_POSITION,
  HOME,
  OFFICE,
  OFFICE_MEMO,
} from "@/test/records"
import { advanceTime, renderApp, setAppState } from "@/test/renderApp"
import type { TestOptions } from "@/test/testServices"
import { getMemoTexts, openTab, pressButton, setPosition, typeText } from "@/test/userActions"

async function openNewMemo(options: TestOptions) {
  const services = await renderApp(options)
  await openTab("Memos")
  await pressButton("Add memo")
  return services
}

const queryCheckedRadio = () => screen.queryByRole("radio", { checked: true })

describe("preselection", () => {
  it("leaves the picker blank when no place is in range", async () => {
    await openNewMemo({ places: [HOME], position: FAR_POSITION })

    expect(queryCheckedRadio()).toBeNull()
  })

  it("does not replace a filled picker when the position changes", async () => {
    const { locationSource } = await openNewMemo({ places: [HOME, OFFICE] })

    await setPosition(locationSource, OFFICE)

    expect(screen.getByRole("radio", { name: "Home" })).toBeChecked()
  })

  it("does not count as an edit when it arrives late", async () => {
    const { locationSource, showConfirmation } = await openNewMemo({
      places: [HOME],
      position: FAR_POSITION,
    })
    await setPosition(locationSource, HOME)

    await pressButton("Cancel")

    expect(showConfirmation).not.toHaveBeenCalled()
  })

  it("waits for the first fix after a return to the foreground", async () => {
    const { locationSource } = await renderApp({ places: [HOME, OFFICE] })
    const fix = Promise.withResolvers<Fix>()
    vi.spyOn(locationSource, "getFix").mockReturnValue(fix.promise)
    await openTab("Memos")
    await setAppState("background")
    await setAppState("active")
    await pressButton("Add memo")
    expect(queryCheckedRadio()).toBeNull()

    fix.resolve({ ...OFFICE, fixedAt: new Date().toISOString() })
    await advanceTime()

    expect(screen.getByRole("radio", { name: "Office" })).toBeChecked()
  })

  it("requires a pick for a memo whose place does not exist", async () => {
    await renderApp({ places: [HOME], memos: [OFFICE_MEMO] })
    await openTab("Memos")
    await pressButton(OFFICE_MEMO.text)

    await pressButton("Save")

    expect(screen.getByText("Pick a place for this memo")).toBeOnTheScreen()
  })
})

describe("rows", () => {
  const places = createTestPlaces(6)

  it("are four, and include a selected place that is further away", async () => {
    await renderApp({ places, memos: [createTestMemo("Far", places[5]!)] })
    await openTab("Memos")

    await pressButton("Far")

    expect(screen.getAllByRole("radio")).toHaveLength(4)
    expect(screen.getByRole("radio", { name: "Place 6" })).toBeChecked()
  })

  it("expand to all places", async () => {
    await openNewMemo({ places })

    await pressButton("All 6 places")

    expect(screen.getAllByRole("radio")).toHaveLength(6)
  })
})

describe("Create place here", () => {
  async function openPlaceEditorWithDraft(options: TestOptions) {
    await openNewMemo(options)
    await typeText("Memo", "Buy milk")
    await pressButton("Create place here")
  }

  it("returns with the new place chosen and the text kept", async () => {
    await openPlaceEditorWithDraft({})

    await pressButton("Save")
    await pressButton("Save")

    expect(screen.getByRole("heading", { name: "Test Street 1" })).toBeOnTheScreen()
    expect(getMemoTexts()).toEqual(["Buy milk"])
  })

  it.each(["granted", "denied"] as const)(
    "keeps the text on Cancel with permission=%s",
    async permission => {
      await openPlaceEditorWithDraft({
        configureServices: ({ locationSource }) => locationSource.setPermission(permission),
      })

      await pressButton("Cancel")

      expect(screen.getByLabelText("Memo")).toHaveDisplayValue("Buy milk")
    }
  )
})
