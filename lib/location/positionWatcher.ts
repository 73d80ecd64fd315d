import type { Fix } from "./fix"
import type { LocationSource, Unsubscribe } from "./locationSource"

type PositionWatcher = { start: () => Promise<void>; stop: () => void }

/** Holds at most one watch. start and stop are idempotent, and safe while watch() is pending. */
export function createPositionWatcher(
  locationSource: LocationSource,
  onFix: (fix: Fix) => void,
  onError: () => void
): PositionWatcher {
  let isStarted = false
  let isSubscribing = false
  let unsubscribe: Unsubscribe | null = null

  function handleFix(fix: Fix): void {
    if (isStarted) onFix(fix)
  }

  function handleError(): void {
    if (!isStarted) return
    stop()
    onError()
  }

  async function start(): Promise<void> {
    isStarted = true
    if (isSubscribing || unsubscribe) return
    isSubscribing = true
    try {
      unsubscribe = await locationSource.watch(handleFix, handleError)
      if (!isStarted) stop()
    } catch {
      handleError()
    } finally {
      isSubscribing = false
    }
  }

  function stop(): void {
    isStarted = false
    unsubscribe?.()
    unsubscribe = null
  }

  return { start, stop }
}
