import { createContext, use } from "react"
import { useStore } from "zustand"

import type { AppState, AppStore } from "./appState"

export const AppStoreContext = createContext<AppStore | null>(null)

export function useAppStore<T>(selector: (state: AppState) => T): T {
  const store = use(AppStoreContext)
  if (!store) throw new Error("useAppStore requires an AppStoreContext provider")
  return useStore(store, selector)
}
