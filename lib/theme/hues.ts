import type { PlaceColor } from "@/lib/places/place"

export type Hue = PlaceColor | "destructive" | "warning"

type HueClasses = { base: string; shadow: string; subtle: string; text: string; border: string }

/** Tailwind generates only the class names that appear in full in the source. */
export const HUE_CLASSES: Record<Hue, HueClasses> = {
  teal: {
    base: "bg-teal",
    shadow: "bg-teal-shadow",
    subtle: "bg-teal-subtle",
    text: "text-teal-foreground",
    border: "border-teal-foreground",
  },
  blue: {
    base: "bg-blue",
    shadow: "bg-blue-shadow",
    subtle: "bg-blue-subtle",
    text: "text-blue-foreground",
    border: "border-blue-foreground",
  },
  violet: {
    base: "bg-violet",
    shadow: "bg-violet-shadow",
    subtle: "bg-violet-subtle",
    text: "text-violet-foreground",
    border: "border-violet-foreground",
  },
  pink: {
    base: "bg-pink",
    shadow: "bg-pink-shadow",
    subtle: "bg-pink-subtle",
    text: "text-pink-foreground",
    border: "border-pink-foreground",
  },
  orange: {
    base: "bg-orange",
    shadow: "bg-orange-shadow",
    subtle: "bg-orange-subtle",
    text: "text-orange-foreground",
    border: "border-orange-foreground",
  },
  green: {
    base: "bg-green",
    shadow: "bg-green-shadow",
    subtle: "bg-green-subtle",
    text: "text-green-foreground",
    border: "border-green-foreground",
  },
  destructive: {
    base: "bg-destructive",
    shadow: "bg-destructive-shadow",
    subtle: "bg-destructive-subtle",
    text: "text-destructive-foreground",
    border: "border-destructive-foreground",
  },
  warning: {
    base: "bg-warning",
    shadow: "bg-warning-shadow",
    subtle: "bg-warning-subtle",
    text: "text-warning-foreground",
    border: "border-warning-foreground",
  },
}
