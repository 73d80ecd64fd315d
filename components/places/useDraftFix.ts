import { useEffect, useEffectEvent, useState } from "react"

import type { Fix } from "@/lib/location/fix"
import { selectHasLocationAccess } from "@/lib/store/selectors"
import { useAppStore } from "@/lib/store/useAppStore"

export type DraftFix = {
  /** The last fix that this editor received. A failed update keeps it. */
  fix: Fix | null
  status: "idle" | "locating" | "failed"
  updateFix: () => Promise<void>
}

/** Holds the place editor's own fix. For a new place it requests one without a tap. */
export function useDraftFix(isNewPlace: boolean): DraftFix {
  const requestFix = useAppStore(state => state.requestFix)
  const hasAccess = useAppStore(selectHasLocationAccess)
  const [fix, setFix] = useState<Fix | null>(null)
  const [status, setStatus] = useState<DraftFix["status"]>(isNewPlace ? "locating" : "idle")

  function applyResult(result: Fix | null): void {
    if (result) setFix(result)
    setStatus(result ? "idle" : "failed")
  }

  function updateFix(): Promise<void> {
    setStatus("locating")
    return requestFix("always").then(applyResult)
  }

  const takeFirstFix = useEffectEvent(() => {
    if (isNewPlace && !fix) void requestFix("oncePerLaunch").then(applyResult)
  })
  // hasAccess changes when the user grants access in the system settings and returns.
  useEffect(() => takeFirstFix(), [hasAccess])

  return { fix, status, updateFix }
}
