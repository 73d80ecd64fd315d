import { useEffect } from "react"
import { AppState } from "react-native"

import type { AppStore } from "@/lib/store/appState"

/** Ignores "inactive", which iOS reports during alerts and while Control Center is open. */
export function useForegroundSync(store: AppStore): void {
  useEffect(() => {
    const subscription = AppState.addEventListener("change", status => {
      if (status === "active" || status === "background") {
        store.getState().setForeground(status === "active")
      }
    })
    return () => subscription.remove()
  }, [store])
}
