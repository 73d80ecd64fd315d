import { useEffect, useEffectEvent, useState } from "react"

import type { Fix } from "@/lib/location/fix"
import { selectHasLocationAccess } from "@/lib/store/selectors"
import { useAppStore } from "@/lib/store/useAppStore"

export type DraftFix = {
  /** The last fix that this editor received. A failed update keeps it. */
  fix: Fix | null
  status: "idle" | "locating" | "failed"
  updateFix: () => void
}

/** Holds the place editor's own fix. For a new place it requests one without a tap. */
export function useDraftFix(isNewPlace: boolean): DraftFix {
  const requestFix = useAppStore(state => state.requestFix)
  const [fix, setFix] = useState<Fix | null>(null)
  const needsFirstFix = isNewPlace && !fix
  const [status, setStatus] = useState<DraftFix["status"]>(needsFirstFix ? "locating" : "idle")

  // hasAccess turns true when the user grants access in the system settings and returns.
  const hasAccess = useAppStore(selectHasLocationAccess)
  const [hadAccess, setHadAccess] = useState(hasAccess)
  if (hasAccess !== hadAccess) {
    setHadAccess(hasAccess)
    if (hasAccess && status === "failed") setStatus(needsFirstFix ? "locating" : "idle")
  }

  function applyResult(result: Fix | null): void {
    if (result) setFix(result)
    setStatus(result ? "idle" : "failed")
  }

  const requestFirstFix = useEffectEvent(() => {
    if (needsFirstFix) void requestFix("oncePerLaunch").then(applyResult)
  })
  useEffect(() => requestFirstFix(), [hasAccess])

  function updateFix(): void {
    setStatus("locating")
    void requestFix("always").then(applyResult)
  }

  return { fix, status, updateFix }
}
