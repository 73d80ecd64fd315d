import { Alert } from "react-native"
import { expect, it, vi } from "vitest"

import { showNativeConfirmation } from "./showNativeConfirmation"

vi.mock("react-native", () => ({ Alert: { alert: vi.fn() } }))

function showAlert() {
  const result = showNativeConfirmation({
    title: "Title",
    message: "Message",
    confirmLabel: "Delete",
    cancelLabel: "Cancel",
    isDestructive: true,
  })
  const [, , buttons, options] = vi.mocked(Alert.alert).mock.lastCall!
  return { result, buttons, options }
}

it.each([
  ["Delete", true],
  ["Cancel", false],
])("resolves a tap on %s to %s", async (label, expectedResult) => {
  const { result, buttons } = showAlert()

  buttons?.find(button => button.text === label)?.onPress?.()

  expect(await result).toBe(expectedResult)
})

it("resolves to false when Android dismisses the alert", async () => {
  const { result, options } = showAlert()

  options?.onDismiss?.()

  expect(await result).toBe(false)
})
