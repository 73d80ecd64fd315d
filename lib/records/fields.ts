import * as z from "zod"

const CANONICAL_TIMESTAMP_LENGTH = "2000-01-01T00:00:00.000Z".length

export const idSchema = z.string().min(1)

/** Parses an ISO 8601 timestamp into UTC with milliseconds, so that timestamps sort as strings. */
export const timestampSchema = z.iso
  .datetime({ offset: true, abort: true })
  .overwrite(timestamp =>
    timestamp.length === CANONICAL_TIMESTAMP_LENGTH ? timestamp : new Date(timestamp).toISOString()
  )
  // An offset can move the year outside 0000 to 9999, which this schema could not parse again.
  .length(CANONICAL_TIMESTAMP_LENGTH)

export function createTimestamp(): string {
  return new Date().toISOString()
}

/** Orders canonical timestamps from oldest to newest. */
export function compareTimestamps(first: string, second: string): number {
  if (first === second) return 0
  return first < second ? -1 : 1
}
