import type { Coordinates } from "@/lib/location/distance"

export type Formatters = {
  formatNumber: (value: number) => string
  /** distanceM is an integer. Gives "999 m", then "1.0 km". */
  formatDistance: (distanceM: number) => string
  formatAccuracy: (accuracyM: number) => string
  formatTime: (timestamp: string) => string
}

const NO_BREAK_SPACE = "\u00a0"

/** uses24HourClock is the device setting. null leaves the choice to the locale. */
export function createFormatters(locale: string, uses24HourClock: boolean | null): Formatters {
  const integerFormat = new Intl.NumberFormat(locale)
  const kilometreFormat = new Intl.NumberFormat(locale, { minimumFractionDigits: 1 })
  const timeOptions: Intl.DateTimeFormatOptions = {
    hour: uses24HourClock ? "2-digit" : "numeric",
    minute: "2-digit",
  }
  if (uses24HourClock !== null) timeOptions.hourCycle = uses24HourClock ? "h23" : "h12"

  function formatDistance(distanceM: number): string {
    if (distanceM < 1_000) return `${distanceM}${NO_BREAK_SPACE}m`
    return `${kilometreFormat.format(Math.round(distanceM / 100) / 10)}${NO_BREAK_SPACE}km`
  }

  return {
    formatNumber: value => integerFormat.format(value),
    formatDistance,
    formatAccuracy: accuracyM => `±${formatDistance(Math.round(accuracyM))}`,
    formatTime: timestamp => new Date(timestamp).toLocaleTimeString(locale, timeOptions),
  }
}

/** Uses decimal points in every locale, which is the form that map apps accept. */
export function formatCoordinates({ latitude, longitude }: Coordinates): string {
  return `${latitude.toFixed(5)}, ${longitude.toFixed(5)}`
}

/** Joins the non-empty parts with a middle dot. */
export function joinDetails(...parts: (string | null | false)[]): string {
  return parts.filter(Boolean).join(" · ")
}
