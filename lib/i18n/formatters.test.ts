import { expect, it } from "vitest"

import { createFormatters } from "./formatters"

it.each([
  ["en", 999, "999\u00a0m"],
  ["en", 1_000, "1.0\u00a0km"],
  ["en", 1_150, "1.2\u00a0km"],
  ["de", 1_150, "1,2\u00a0km"],
  ["fr", 86_349, "86,3\u00a0km"],
])("formats in %s %i m as %s", (locale, distanceM, expectedText) => {
  expect(createFormatters(locale, null).formatDistance(distanceM)).toBe(expectedText)
})

it.each([
  [true, /^20:05$/],
  [false, /^8:05\sPM$/],
])("follows uses24HourClock=%s", (uses24HourClock, expectedPattern) => {
  const timestamp = new Date(2026, 0, 1, 20, 5).toISOString()

  expect(createFormatters("en-US", uses24HourClock).formatTime(timestamp)).toMatch(expectedPattern)
})
