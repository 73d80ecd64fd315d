import type { Memo } from "@/lib/memos/memo"
import { type Place, PLACE_COLORS } from "@/lib/places/place"
import { MAX_VALUE_BYTES } from "@/lib/storage/sizeLimit"

const BASE_TIME_MS = Date.parse("2026-01-01T00:00:00.000Z")

export function createTestTimestamp(offsetMinutes: number): string {
  return new Date(BASE_TIME_MS + offsetMinutes * 60_000).toISOString()
}

export function createTestPlace(
  name: string,
  latitude: number,
  overrides: Partial<Place> = {}
): Place {
  const createdAt = createTestTimestamp(0)
  return {
    id: `place-${name}`,
    name,
    latitude,
    longitude: 11,
    accuracyM: 12,
    color: "teal",
    createdAt,
    updatedAt: createdAt,
    ...overrides,
  }
}

export function createTestMemo(
  text: string,
  place: { id: string },
  overrides: Partial<Memo> = {}
): Memo {
  const createdAt = createTestTimestamp(0)
  return {
    id: `memo-${text}`,
    placeId: place.id,
    text,
    done: false,
    createdAt,
    updatedAt: createdAt,
    doneAt: overrides.done ? createdAt : null,
    ...overrides,
  }
}

/** Returns "Memo 1" to "Memo <count>", in the order in which a list shows them. */
export function createTestMemos(count: number, place: Place): Memo[] {
  return Array.from({ length: count }, (_, index) =>
    createTestMemo(`Memo ${index + 1}`, place, { createdAt: createTestTimestamp(-index) })
  )
}

/** Returns "Place 1" to "Place <count>", from HOME northward, spacingDegrees apart. */
export function createTestPlaces(count: number, spacingDegrees = 0.01): Place[] {
  return Array.from({ length: count }, (_, index) =>
    createTestPlace(`Place ${index + 1}`, HOME.latitude + index * spacingDegrees, {
      color: PLACE_COLORS[index % PLACE_COLORS.length],
    })
  )
}

/** At the fake location's default position. */
export const HOME = createTestPlace("Home", 48)
/** 80 m from HOME. */
export const BAKERY = createTestPlace("Bakery", 48.00072, { color: "orange" })
/** 2,002 m from HOME. */
export const OFFICE = createTestPlace("Office", 48.018, { color: "blue" })
/** 3,002 m from HOME, and further from every other place. */
export const FAR_POSITION = { latitude: 47.973, longitude: 11 }

export const HOME_MEMO = createTestMemo("Water the plants", HOME)
export const BAKERY_MEMO = createTestMemo("Buy bread", BAKERY)
export const OFFICE_MEMO = createTestMemo("Print the tickets", OFFICE)
export const DONE_HOME_MEMO = createTestMemo("Change the bulb", HOME, { done: true })

/** Returns memos of HOME whose JSON takes exactly MAX_VALUE_BYTES. */
export function createMemosAtSizeLimit(): Memo[] {
  const createLongMemo = (index: number) =>
    createTestMemo("買".repeat(1_000), HOME, { id: String(1_000 + index) })
  const measureBytes = (value: unknown) => Buffer.byteLength(JSON.stringify(value))
  const memoBytes = measureBytes(createLongMemo(0)) + ",".length
  const memos = Array.from({ length: Math.floor(MAX_VALUE_BYTES / memoBytes) }, (_, index) =>
    createLongMemo(index)
  )
  // The id of the first memo takes up the remaining bytes.
  const id = "x".repeat(MAX_VALUE_BYTES - measureBytes(memos) + memos[0]!.id.length)
  return memos.with(0, { ...memos[0]!, id })
}
