import { type LocationGeocodedAddress, reverseGeocodeAsync } from "expo-location"
import { expect, it, vi } from "vitest"

import { expoGeocoder } from "./expoGeocoder"

vi.mock("expo-location", () => ({ reverseGeocodeAsync: vi.fn() }))

const EMPTY_ADDRESS = { name: null, street: null, streetNumber: null, district: null, city: null }

it.each([
  [{ name: "City Library", street: "Test Street" }, "City Library"],
  [{ name: "7-Eleven", street: "Test Street" }, "7-Eleven"],
  [{ name: "12", street: "Test Street" }, "Test Street 12"],
  [{ name: "12-14a", street: "Test Street", streetNumber: "12" }, "Test Street 12"],
  [{ street: "Test Street" }, "Test Street"],
  [{ name: "12", district: "Old Town", city: "Munich" }, "Old Town"],
  [{ name: "12", city: "Munich" }, "Munich"],
  [{ name: "12" }, null],
])("suggests for %j the name %j", async (address, expectedName) => {
  vi.mocked(reverseGeocodeAsync).mockResolvedValue([
    { ...EMPTY_ADDRESS, ...address } as LocationGeocodedAddress,
  ])

  expect(await expoGeocoder.suggestName(48, 11)).toBe(expectedName)
})

it("resolves to null for an empty result", async () => {
  vi.mocked(reverseGeocodeAsync).mockResolvedValue([])

  expect(await expoGeocoder.suggestName(48, 11)).toBeNull()
})

it("resolves to null when the lookup rejects", async () => {
  vi.mocked(reverseGeocodeAsync).mockRejectedValue(new Error("Network unavailable"))

  expect(await expoGeocoder.suggestName(48, 11)).toBeNull()
})
