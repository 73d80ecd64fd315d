import * as fc from "fast-check"

import type { Backup } from "@/lib/backup/backupFile"
import { PLACE_COLORS } from "@/lib/places/place"
import { normalizeName } from "@/lib/places/placeNames"

/** A fixed seed makes every run check the same cases. */
export const PROPERTY_OPTIONS = { seed: 20_260_101, numRuns: 200 }

// JSON has no negative zero, and adding 0 turns it into 0.
const createNumberArbitrary = (min: number, max: number) =>
  fc.double({ min, max, noNaN: true }).map(value => value + 0)

export const coordinatesArbitrary = fc.record(
  { latitude: createNumberArbitrary(-90, 90), longitude: createNumberArbitrary(-180, 180) },
  { noNullPrototype: true }
)

/** Any Unicode text that is valid as a place name and as memo text. */
export const textArbitrary = fc
  .string({ unit: "binary", minLength: 1, maxLength: 60 })
  .map(text => text.trim())
  .filter(text => text !== "")

const timestampArbitrary = fc
  .date({ min: new Date("2000-01-01"), max: new Date("2100-01-01"), noInvalidDate: true })
  .map(date => date.toISOString())

export const placeDraftArbitrary = fc
  .record({
    coordinates: coordinatesArbitrary,
    name: textArbitrary,
    accuracyM: fc.option(createNumberArbitrary(0, 5_000)),
    color: fc.constantFrom(...PLACE_COLORS),
  })
  .map(({ coordinates, ...fields }) => ({ ...coordinates, ...fields }))

const recordFields = { id: fc.uuid(), createdAt: timestampArbitrary, updatedAt: timestampArbitrary }

const placesArbitrary = fc.uniqueArray(
  fc
    .tuple(placeDraftArbitrary, fc.record(recordFields))
    .map(([draft, fields]) => ({ ...draft, ...fields })),
  {
    comparator: (first, second) =>
      first.id === second.id || normalizeName(first.name) === normalizeName(second.name),
  }
)

/** Includes memos whose place does not exist. */
export const backupArbitrary: fc.Arbitrary<Backup> = placesArbitrary.chain(places => {
  const memoArbitrary = fc
    .record({
      ...recordFields,
      placeId: fc.constantFrom("missing-place", ...places.map(place => place.id)),
      text: textArbitrary,
      doneAt: fc.option(timestampArbitrary, { freq: 2 }),
    })
    .map(memo => ({ ...memo, done: memo.doneAt !== null }))
  return fc
    .uniqueArray(memoArbitrary, { selector: memo => memo.id })
    .map(memos => ({ places, memos }))
})
