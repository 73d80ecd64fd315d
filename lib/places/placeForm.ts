import * as z from "zod/v3"

import { type Place, PLACE_COLORS, type PlaceColor, placeNameSchema } from "./place"
import { normalizeName } from "./placeNames"

export type PlaceFormValues = { name: string; color: PlaceColor }

/** otherPlaces excludes the place that is being edited. Error messages are catalog keys. */
export function createPlaceFormSchema(
  otherPlaces: Place[]
): z.ZodType<PlaceFormValues, z.ZodTypeDef, PlaceFormValues> {
  const normalizedNames = new Set(otherPlaces.map(place => normalizeName(place.name)))
  return z.object({
    name: placeNameSchema.refine(
      name => !normalizedNames.has(normalizeName(name)),
      "validation.nameTaken"
    ),
    color: z.enum(PLACE_COLORS),
  })
}
