import * as fc from "fast-check"
import LatLon from "geodesy/latlon-spherical.js"
import { expect, it } from "vitest"

import { coordinatesArbitrary, PROPERTY_OPTIONS } from "@/test/arbitraries"

import { calculateDistanceM } from "./distance"

// The first row is from the tests of the geodesy package, and the others were computed with it.
it.each([
  [52.205, 0.119, 48.857, 2.351, 404_279],
  [48, 11, 48, 11.01, 744],
  [48, 11, 48.0045, 11, 500],
  [48, 11, 48.00451, 11, 501],
  [48, 11, 48.00898, 11, 999],
  [48, 11, 48.00899, 11, 1_000],
  [0, 0, 0, 180, 20_015_087],
])(
  "measures (%f, %f) to (%f, %f) as %i m",
  (latitude, longitude, toLatitude, toLongitude, expectedDistanceM) => {
    const destination = { latitude: toLatitude, longitude: toLongitude }

    expect(calculateDistanceM({ latitude, longitude }, destination)).toBe(expectedDistanceM)
  }
)

it("agrees with the geodesy package anywhere on Earth", () => {
  const property = fc.property(
    coordinatesArbitrary,
    coordinatesArbitrary,
    (origin, destination) => {
      const expectedDistanceM = new LatLon(origin.latitude, origin.longitude).distanceTo(
        new LatLon(destination.latitude, destination.longitude)
      )
      // geodesy itself returns NaN at some antipodes.
      fc.pre(!Number.isNaN(expectedDistanceM))

      expect(Math.abs(calculateDistanceM(origin, destination) - expectedDistanceM)).toBeLessThan(
        0.51
      )
    }
  )

  fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 5_000 })
})

it("measures half the circumference between any antipodes", () => {
  const property = fc.property(coordinatesArbitrary, ({ latitude, longitude }) => {
    const antipode = { latitude: -latitude, longitude: longitude + 180 }

    expect(calculateDistanceM({ latitude, longitude }, antipode)).toBe(20_015_087)
  })

  fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 5_000 })
})
