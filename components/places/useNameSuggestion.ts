import { useEffect, useEffectEvent, useRef, useState } from "react"

import type { Coordinates } from "@/lib/location/distance"
import { useAppStore } from "@/lib/store/useAppStore"

/**
 * Requests one suggestion, for the first coordinates that are not null. Returns undefined until the
 * request ends, and null if it has no result.
 */
export function useNameSuggestion(
  coordinates: Coordinates | null,
  onSuggestion: (name: string) => void
): string | null | undefined {
  const suggestPlaceName = useAppStore(state => state.suggestPlaceName)
  const [suggestion, setSuggestion] = useState<string | null>()
  const hasRequested = useRef(false)

  const applySuggestion = useEffectEvent((name: string | null) => {
    setSuggestion(name)
    if (name) onSuggestion(name)
  })

  useEffect(() => {
    if (!coordinates || hasRequested.current) return
    hasRequested.current = true
    void suggestPlaceName(coordinates).then(name => applySuggestion(name))
  }, [coordinates, suggestPlaceName])

  return suggestion
}
