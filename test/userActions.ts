import { act, fireEvent, screen, within } from "@testing-library/react-native"
import { DeviceEventEmitter, Platform } from "react-native"

import type { FakeLocationSource } from "@/dev/fakeLocation"
import { RANGE_STEPS_M } from "@/lib/settings/settings"

import { advanceTime } from "./renderApp"

type TabName = "Nearby" | "Memos" | "Places"

type Element = ReturnType<typeof screen.getByText>

async function press(element: Element) {
  await fireEvent.press(element)
  await advanceTime()
}

export const pressButton = (name: string | RegExp) => press(screen.getByRole("button", { name }))

export const pressRadio = (name: string | RegExp) => press(screen.getByRole("radio", { name }))

export const pressCheckbox = (name: string) => press(screen.getByRole("checkbox", { name }))

export const pressSwitch = (name: string) => press(screen.getByRole("switch", { name }))

export const getTab = (name: TabName) => screen.getByLabelText(new RegExp(`^${name}(,|$)`))

export const openTab = (name: TabName) => press(getTab(name))

/** Returns null if the badge is hidden. */
export function getBadgeCount(name: TabName) {
  const badge = within(getTab(name)).queryByText(/^\d+$/)
  return badge && Number(badge.children.join(""))
}

/** Returns the text of each mounted memo row, in list order if the list has not changed since. */
export function getMemoTexts() {
  return screen.queryAllByRole("checkbox").map(checkbox => checkbox.props.accessibilityLabel)
}

export async function typeText(label: string, text: string) {
  await fireEvent.changeText(screen.getByLabelText(label), text)
  await advanceTime()
}

export async function swipeRow(row: Element) {
  await fireEvent(row, "swipeableWillOpen")
  await advanceTime()
}

export async function pullToRefresh() {
  const [scrollView] = screen.container.queryAll(element => element.props.refreshControl)
  await act(() => scrollView!.props.refreshControl.props.onRefresh())
  await advanceTime()
}

export async function setPosition(
  locationSource: FakeLocationSource,
  position: Parameters<FakeLocationSource["setPosition"]>[0]
) {
  await act(() => locationSource.setPosition(position))
  await advanceTime()
}

export async function slideRange(rangeM: number) {
  const [slider] = screen.getByLabelText("Range").queryAll(element => element.type === "RNCSlider")
  await fireEvent(slider!, "valueChange", RANGE_STEPS_M.indexOf(rangeM))
}

/** Opens Settings, runs action there and returns to the tab. */
export async function changeSettings(action: () => Promise<void>) {
  await pressButton("Settings")
  await action()
  await pressButton("Back")
}

export async function addMemo(text: string) {
  await pressButton("Add memo")
  await typeText("Memo", text)
  await pressButton("Save")
}

/** Delivers both taps before React renders the result of the first. */
export async function pressButtonTwice(name: string) {
  const { onClick } = screen.getByRole("button", { name }).props
  const event = { nativeEvent: {} }
  await act(() => {
    onClick(event)
    onClick(event)
  })
  await advanceTime()
}

/** Presses Back on Android, and swipes the sheet with the given title down on iOS. */
export async function dismissScreen(title: string) {
  if (Platform.OS === "android") await act(() => DeviceEventEmitter.emit("hardwareBackPress"))
  else
    await fireEvent(screen.getByText(title), "nativeDismissCancelled", {
      nativeEvent: { dismissCount: 1 },
    })
  await advanceTime()
}
