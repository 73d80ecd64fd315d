import { screen } from "@testing-library/react-native"
import { describe, expect, it, vi } from "vitest"

import { FIX_TIMEOUT_MS } from "@/lib/location/fetchFix"
import { FAR_POSITION, HOME, HOME_MEMO, OFFICE, OFFICE_MEMO } from "@/test/records"
import { advanceTime, renderApp, setAppState } from "@/test/renderApp"
import type { TestServices } from "@/test/testServices"
import {
  getBadgeCount,
  getMemoTexts,
  openTab,
  pressButton,
  pullToRefresh,
  setPosition,
} from "@/test/userActions"

const DATA = { places: [HOME, OFFICE], memos: [HOME_MEMO, OFFICE_MEMO] }

const hangFixes = ({ locationSource }: TestServices) => locationSource.setMode("timeout")
const denyPermission = ({ locationSource }: TestServices) => locationSource.setPermission("denied")

describe("position changes", () => {
  it("shows the right list and badge on every visit", async () => {
    const memos = [HOME_MEMO, OFFICE_MEMO, { ...OFFICE_MEMO, id: "second" }]
    const { locationSource } = await renderApp({ ...DATA, memos, position: FAR_POSITION })
    const visits = []

    for (const place of [HOME, OFFICE, HOME, OFFICE]) {
      await setPosition(locationSource, place)
      visits.push({ texts: getMemoTexts(), badgeCount: getBadgeCount("Nearby") })
    }

    const expectedHome = { texts: [HOME_MEMO.text], badgeCount: 1 }
    const expectedOffice = { texts: [OFFICE_MEMO.text, OFFICE_MEMO.text], badgeCount: 2 }
    expect(visits).toEqual([expectedHome, expectedOffice, expectedHome, expectedOffice])
  })

  it("takes a fix on a switch from another tab", async () => {
    const { locationSource } = await renderApp({ ...DATA, settings: { liveUpdates: false } })
    await openTab("Memos")
    await setPosition(locationSource, OFFICE)

    await openTab("Nearby")

    expect(screen.getByText("Office · 0 m")).toBeOnTheScreen()
  })

  it("keeps the list while a refresh is pending", async () => {
    hangFixes(await renderApp(DATA))

    await pressButton("Refresh position")

    expect(getMemoTexts()).toEqual([HOME_MEMO.text])
  })
})

describe("card footer", () => {
  it("reads 'Live' with the accuracy", async () => {
    await renderApp(DATA)

    expect(screen.getByText("Live · ±12 m")).toBeOnTheScreen()
  })

  it("shows the time of the fix when liveUpdates is off", async () => {
    await renderApp({ ...DATA, settings: { liveUpdates: false } })

    expect(screen.getByText("10:00 · ±12 m")).toBeOnTheScreen()
  })

  it("flags an accuracy above 200 m as approximate", async () => {
    await renderApp({ ...DATA, position: { ...HOME, accuracyM: 201 } })

    expect(screen.getByText("Live · ±201 m · Approximate")).toBeOnTheScreen()
  })

  it("reads 'Updating…' from a return to the foreground until the next fix", async () => {
    hangFixes(await renderApp(DATA))

    await setAppState("background")
    await setAppState("active")

    expect(screen.getByText("Updating…")).toBeOnTheScreen()
  })
})

describe("position unavailable", () => {
  it("follows the locating state after 15 s without a fix", async () => {
    await renderApp({ ...DATA, configureServices: hangFixes })
    await advanceTime(FIX_TIMEOUT_MS - 1)
    expect(screen.getByText("Finding your position…")).toBeOnTheScreen()

    await advanceTime(1)

    expect(screen.getByText("Can’t find your position")).toBeOnTheScreen()
  })

  it("recovers on Retry after a request that never settled", async () => {
    const { locationSource } = await renderApp({ ...DATA, configureServices: hangFixes })
    await advanceTime(FIX_TIMEOUT_MS)
    locationSource.setMode("ok")

    await pressButton("Retry")

    expect(screen.getByText("Home · 0 m")).toBeOnTheScreen()
  })

  it("lists the last seen place with the last known time, but shows no badge", async () => {
    const { locationSource } = await renderApp(DATA)
    await advanceTime(120_000)
    locationSource.setMode("error")

    await pullToRefresh()

    expect(screen.getByText("Last known at 10:00")).toBeOnTheScreen()
    expect(screen.getByText("Last seen near Home")).toBeOnTheScreen()
    expect(getMemoTexts()).toEqual([HOME_MEMO.text])
    expect(getBadgeCount("Nearby")).toBeNull()
  })

  it("says when location services are off", async () => {
    await renderApp({
      ...DATA,
      configureServices: ({ locationSource }) => locationSource.setMode("disabled"),
    })

    expect(screen.getByText("Location services are off")).toBeOnTheScreen()
  })
})

describe("no place in range", () => {
  it("names the closest place and its distance", async () => {
    await renderApp({ ...DATA, position: FAR_POSITION })

    expect(screen.getByText("The closest is Home, 3.0 km away.")).toBeOnTheScreen()
  })

  it("opens Memos on 'Show all memos'", async () => {
    await renderApp({ ...DATA, position: FAR_POSITION })

    await pressButton("Show all memos")

    expect(getMemoTexts()).toEqual([HOME_MEMO.text, OFFICE_MEMO.text])
  })

  it("offers the system settings if only approximate location is granted", async () => {
    const { locationSource } = await renderApp({
      ...DATA,
      position: FAR_POSITION,
      configureServices: services => services.locationSource.setApproximateOnly(true),
    })

    await pressButton("Open settings")

    expect(await locationSource.getAccess()).toMatchObject({ isApproximateOnly: false })
  })
})

describe("permission denied", () => {
  it("takes precedence over 'No places yet'", async () => {
    await renderApp({ configureServices: denyPermission })

    expect(screen.getByText("Location access is off")).toBeOnTheScreen()
  })

  it("recovers when the user grants permission in the system settings and returns", async () => {
    await renderApp({ ...DATA, configureServices: denyPermission })

    await pressButton("Open settings")
    await setAppState("background")
    await setAppState("active")

    expect(screen.getByText("Home · 0 m")).toBeOnTheScreen()
  })

  it("offers 'Allow location' while the system can still ask", async () => {
    const { locationSource } = await renderApp(DATA)
    await setAppState("background")
    locationSource.setPermission("undetermined")
    await setAppState("active")

    await pressButton("Allow location")

    expect(screen.getByText("Home · 0 m")).toBeOnTheScreen()
  })

  it("prompts once when the dialog causes background and active events", async () => {
    const dialog = Promise.withResolvers<void>()
    const { locationSource } = await renderApp({
      ...DATA,
      configureServices: ({ locationSource: source }) => {
        source.setPermission("undetermined")
        vi.spyOn(source, "requestAccess").mockImplementation(() =>
          dialog.promise.then(source.getAccess)
        )
      },
    })

    await setAppState("background")
    locationSource.setPermission("denied")
    dialog.resolve()
    await setAppState("active")

    expect(locationSource.requestAccess).toHaveBeenCalledOnce()
    expect(screen.getByText("Location access is off")).toBeOnTheScreen()
  })
})
