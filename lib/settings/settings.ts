import * as z from "zod/v3"

export const RANGE_STEPS_M = [
  50, 100, 150, 200, 300, 400, 500, 750, 1000, 1500, 2000, 3000, 4000, 5000,
]
export const MIN_RANGE_M = Math.min(...RANGE_STEPS_M)
export const MAX_RANGE_M = Math.max(...RANGE_STEPS_M)

export const LANGUAGES = ["en", "de", "es", "fr"] as const

export type Language = (typeof LANGUAGES)[number]

/** Each missing or invalid field takes its default. */
const settingsSchema = z.object({
  liveUpdates: z.boolean().catch(true),
  maxRangeM: z.number().int().min(MIN_RANGE_M).max(MAX_RANGE_M).catch(500),
  preselect: z.enum(["auto", "manual"]).catch("auto"),
  lineCount: z.union([z.literal(2), z.literal(3)]).catch(2),
  theme: z.enum(["system", "light", "dark"]).catch("system"),
  language: z.enum(["system", ...LANGUAGES]).catch("system"),
})

export type Settings = z.infer<typeof settingsSchema>

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({})

export function parseSettings(value: unknown): Settings {
  return settingsSchema.safeParse(value).data ?? DEFAULT_SETTINGS
}
