import { screen } from "@testing-library/react-native"
import { describe, expect, it } from "vitest"

import { BAKERY, BAKERY_MEMO, createTestMemos, HOME, OFFICE } from "@/test/records"
import { renderApp, setAppState } from "@/test/renderApp"
import {
  changeSettings,
  getBadgeCount,
  getMemoTexts,
  openTab,
  pressButton,
  pressRadio,
  setPosition,
  slideRange,
} from "@/test/userActions"

const DATA = { places: [BAKERY, HOME, OFFICE], memos: [...createTestMemos(2, HOME), BAKERY_MEMO] }

async function renderWithBakerySelected() {
  const services = await renderApp(DATA)
  await pressRadio("Bakery")
  return services
}

it("lists the places in range, nearest first", async () => {
  await renderApp(DATA)

  const [firstChip, secondChip, thirdChip] = screen.getAllByRole("radio")
  expect(firstChip).toHaveTextContent("Home")
  expect(secondChip).toHaveTextContent("Bakery80 m")
  expect(thirdChip).toBeUndefined()
})

it("shows no chips with one place in range", async () => {
  await renderApp({ ...DATA, position: OFFICE })

  expect(screen.queryByRole("radio")).toBeNull()
})

describe("a selected place", () => {
  it("shows its card and list", async () => {
    await renderWithBakerySelected()

    expect(screen.getByText("Bakery · 80 m")).toBeOnTheScreen()
    expect(getMemoTexts()).toEqual([BAKERY_MEMO.text])
  })

  it("leaves the badge with the current place", async () => {
    await renderWithBakerySelected()

    expect(getBadgeCount("Nearby")).toBe(2)
  })

  it("leaves preselection with the current place", async () => {
    await renderWithBakerySelected()
    await openTab("Memos")

    await pressButton("Add memo")

    expect(screen.getByRole("radio", { name: "Home" })).toBeChecked()
  })

  it("stays while the nearest place flips between two neighbours", async () => {
    const { locationSource } = await renderWithBakerySelected()

    await setPosition(locationSource, BAKERY)
    await setPosition(locationSource, HOME)

    expect(getMemoTexts()).toEqual([BAKERY_MEMO.text])
  })

  it("ends when the user moves 200 m", async () => {
    const { locationSource } = await renderWithBakerySelected()

    await setPosition(locationSource, { latitude: 47.9982, longitude: 11 })

    expect(screen.getByText("Home · 200 m")).toBeOnTheScreen()
  })

  it("ends for good when it leaves the range", async () => {
    await renderWithBakerySelected()

    await changeSettings(() => slideRange(50))
    await changeSettings(() => slideRange(500))

    expect(screen.getByText("Home · 0 m")).toBeOnTheScreen()
  })

  it("ends on a refresh", async () => {
    await renderWithBakerySelected()

    await pressButton("Refresh position")

    expect(screen.getByText("Home · 0 m")).toBeOnTheScreen()
  })

  it("ends on a return to the foreground", async () => {
    await renderWithBakerySelected()

    await setAppState("background")
    await setAppState("active")

    expect(screen.getByText("Home · 0 m")).toBeOnTheScreen()
  })
})
