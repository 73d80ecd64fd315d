import { useEffect } from "react"

const TOAST_TIMEOUT_MS = 5_000
const SCREEN_READER_TOAST_TIMEOUT_MS = 15_000

/** Calls onTimeout when the timeout for content expires. New content restarts the timer. */
export function useToastTimeout(
  content: object | null,
  onTimeout: () => void,
  isScreenReaderEnabled: () => Promise<boolean>
): void {
  useEffect(() => {
    if (!content) return
    const timerPromise = isScreenReaderEnabled().then(isEnabled =>
      setTimeout(onTimeout, isEnabled ? SCREEN_READER_TOAST_TIMEOUT_MS : TOAST_TIMEOUT_MS)
    )
    return () => void timerPromise.then(clearTimeout)
  }, [content, onTimeout, isScreenReaderEnabled])
}
