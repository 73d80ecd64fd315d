import { expect, it } from "vitest"

import { createTestPlace, createTestTimestamp, HOME } from "@/test/records"

import {
  filterPlacesInRange,
  type ListedPlace,
  sortPlacesByDistance,
  sortPlacesByName,
} from "./placeOrder"

const getNames = (places: ListedPlace[]) => places.map(({ place }) => place.name)

it("gives a tie in whole metres to the older place", () => {
  const newerPlace = createTestPlace("Newer", 48.000_9, { createdAt: createTestTimestamp(1) })
  const olderPlace = createTestPlace("Older", 48.000_902)

  expect(getNames(sortPlacesByDistance([newerPlace, olderPlace], HOME))).toEqual(["Older", "Newer"])
})

it("counts 500.4 m as within 500 m, and 501 m as outside", () => {
  const places = sortPlacesByDistance(
    [createTestPlace("In", 48.0045), createTestPlace("Out", 48.00451)],
    HOME
  )

  expect(getNames(filterPlacesInRange(places, 500))).toEqual(["In"])
})

it("sorts names alphabetically regardless of case and accents", () => {
  const places = ["Zoo", "École", "bakery"].map(name => createTestPlace(name, 48))

  expect(getNames(sortPlacesByName(places))).toEqual(["bakery", "École", "Zoo"])
})
