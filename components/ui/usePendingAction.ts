import { useRef, useState } from "react"

export type PendingAction = { isPending: boolean; runAction: () => void }

/** Tracks an asynchronous action, and ignores further calls while it is pending. */
export function usePendingAction(action: () => Promise<void>): PendingAction {
  const [isPending, setIsPending] = useState(false)
  // A second tap can arrive before isPending has rendered.
  const isRunning = useRef(false)

  function runAction(): void {
    if (isRunning.current) return
    isRunning.current = true
    setIsPending(true)
    void action().finally(() => {
      isRunning.current = false
      setIsPending(false)
    })
  }

  return { isPending, runAction }
}
