import { act, cleanup, render } from "@testing-library/react-native"
import { type AppStateStatus, DeviceEventEmitter } from "react-native"
import { vi } from "vitest"

import { App } from "@/app/App"

import { createTestServices, type TestOptions, type TestServices } from "./testServices"

/** Advances the fake clock, and applies the renders and promises that follow from it. */
export async function advanceTime(durationMs = 0) {
  await act(() => vi.advanceTimersByTimeAsync(durationMs))
}

export async function restartApp(services: TestServices) {
  await cleanup()
  await render(<App services={services} />)
  await advanceTime()
}

export async function renderApp(options: TestOptions = {}) {
  const services = await createTestServices(options)
  await restartApp(services)
  return services
}

export async function setAppState(status: AppStateStatus) {
  await act(() => DeviceEventEmitter.emit("appStateDidChange", { app_state: status }))
  await advanceTime()
}
