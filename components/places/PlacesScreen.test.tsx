import { fireEvent, screen } from "@testing-library/react-native"
import { expect, it } from "vitest"

import { DONE_HOME_MEMO, HOME, HOME_MEMO, OFFICE } from "@/test/records"
import { advanceTime, renderApp } from "@/test/renderApp"
import type { TestOptions } from "@/test/testServices"
import { openTab, swipeRow } from "@/test/userActions"

async function renderPlaces(
  options: TestOptions = { places: [HOME, OFFICE], memos: [HOME_MEMO, DONE_HOME_MEMO] }
) {
  const services = await renderApp(options)
  await openTab("Places")
  return services
}

it("shows each place's memo count and distance", async () => {
  await renderPlaces()

  expect(screen.getByRole("button", { name: /^Home/ })).toHaveTextContent(
    /2 memos · 1 open.*Here · 0 m/
  )
  expect(screen.getByRole("button", { name: /^Office/ })).toHaveTextContent(/No memos.*2\.0 km/)
})

it("prompts for the first place when there is none", async () => {
  await renderPlaces({})

  expect(screen.getByText("Stand somewhere useful and add it.")).toBeOnTheScreen()
})

it("keeps a swiped place when the confirmation is declined", async () => {
  const { showConfirmation } = await renderPlaces()
  showConfirmation.mockResolvedValue(false)

  await swipeRow(screen.getByText("Home"))

  expect(screen.getByText("Home")).toBeOnTheScreen()
})

it("deletes a place through an accessibility action", async () => {
  await renderPlaces()

  await fireEvent(screen.getByRole("button", { name: /^Home/ }), "accessibilityAction", {
    nativeEvent: { actionName: "delete" },
  })
  await advanceTime()

  expect(screen.queryByText("Home")).toBeNull()
})
