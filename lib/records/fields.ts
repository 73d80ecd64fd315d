import * as z from "zod/v3"

import { countCodePoints } from "./text"

export const idSchema = z.string().min(1)

// The form that toISOString returns. datetime() would compile this pattern again for every value.
const canonicalTimestampSchema = z.string().regex(z.datetimeRegex({ precision: 3 }))

/** Parses an ISO 8601 timestamp into UTC with milliseconds, so that timestamps sort as strings. */
export const timestampSchema = canonicalTimestampSchema.or(
  z
    .string()
    .datetime({ offset: true })
    .transform(timestamp => new Date(timestamp).toISOString())
    .pipe(canonicalTimestampSchema)
)

/** Trims text and limits it to maxLength code points. The messages are catalog keys. */
export function createTextSchema(
  maxLength: number,
  messages: { empty: string; tooLong: string }
): z.ZodEffects<z.ZodString> {
  // text.length is an upper bound, which spares most texts the count.
  return z
    .string()
    .trim()
    .min(1, messages.empty)
    .refine(
      text => text.length <= maxLength || countCodePoints(text) <= maxLength,
      messages.tooLong
    )
}

export function createTimestamp(): string {
  return new Date().toISOString()
}

/** Orders canonical timestamps from oldest to newest. */
export function compareTimestamps(first: string, second: string): number {
  if (first === second) return 0
  return first < second ? -1 : 1
}
