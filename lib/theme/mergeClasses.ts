import { type ClassValue, clsx } from "clsx"
import { extendTailwindMerge } from "tailwind-merge"

// Without the sizes of global.css, tailwind-merge would treat "text-body" as a color.
const resolveConflicts = extendTailwindMerge({
  extend: {
    theme: { text: ["title", "heading", "input", "body", "control", "detail", "caption"] },
  },
})

/** Joins class names. Of two classes that set the same property, the later one wins. */
export function mergeClasses(...classes: ClassValue[]): string {
  return resolveConflicts(clsx(classes))
}
