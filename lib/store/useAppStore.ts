import { useIsFocused } from "@react-navigation/native"
import { createContext, use, useSyncExternalStore } from "react"
import { useStore } from "zustand"

import type { AppState, AppStore } from "./appState"

export const AppStoreContext = createContext<AppStore | null>(null)

function useStoreInstance(): AppStore {
  const store = use(AppStoreContext)
  if (!store) throw new Error("useAppStore requires an AppStoreContext provider")
  return store
}

function skipSubscription(): () => void {
  return () => {}
}

export function useAppStore<T>(selector: (state: AppState) => T): T {
  return useStore(useStoreInstance(), selector)
}

/**
 * Like useAppStore, but causes no render while the screen is not focused. Inactive screens stay
 * mounted, and their lists would otherwise be rebuilt on every change.
 */
export function useAppStoreWhileFocused<T>(selector: (state: AppState) => T): T {
  const store = useStoreInstance()
  const subscribe = useIsFocused() ? store.subscribe : skipSubscription
  return useSyncExternalStore(subscribe, () => selector(store.getState()))
}
