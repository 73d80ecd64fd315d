import * as z from "zod/v3"

import { createTextSchema, idSchema, timestampSchema } from "@/lib/records/fields"

export const MAX_PLACE_NAME_LENGTH = 60

export const PLACE_COLORS = ["teal", "blue", "violet", "pink", "orange", "green"] as const

export type PlaceColor = (typeof PLACE_COLORS)[number]

export const placeNameSchema = createTextSchema(MAX_PLACE_NAME_LENGTH, {
  empty: "validation.nameRequired",
  tooLong: "validation.nameTooLong",
})

export const placeSchema = z.object({
  id: idSchema,
  name: placeNameSchema,
  latitude: z.number().min(-90).max(90),
  longitude: z.number().min(-180).max(180),
  accuracyM: z.number().min(0).nullable(),
  color: z.enum(PLACE_COLORS).default("teal"),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
})

export type Place = z.infer<typeof placeSchema>

export type PlaceDraft = Omit<Place, "id" | "createdAt" | "updatedAt">

/** A tie goes to the color that comes first in PLACE_COLORS. */
export function findLeastUsedColor(places: Place[]): PlaceColor {
  const countUses = (color: PlaceColor): number =>
    places.filter(place => place.color === color).length
  return PLACE_COLORS.reduce((leastUsedColor, color) =>
    countUses(color) < countUses(leastUsedColor) ? color : leastUsedColor
  )
}
