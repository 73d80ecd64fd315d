import { useState } from "react"

/** Returns the value of the first render, so that an editor keeps its record until it unmounts. */
export function useInitialValue<T>(value: T): T {
  const [initialValue] = useState(value)
  return initialValue
}
