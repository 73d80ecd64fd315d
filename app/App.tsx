import "@/global.css"

import * as SplashScreen from "expo-splash-screen"
import { type ReactNode, useEffect, useState } from "react"
import { ErrorBoundary } from "react-error-boundary"
import { GestureHandlerRootView } from "react-native-gesture-handler"
import { KeyboardProvider } from "react-native-keyboard-controller"
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context"
import { useStore } from "zustand"

import { ConfirmationContext } from "@/lib/confirmation/useConfirmation"
import { createAppStore } from "@/lib/store/createAppStore"
import type { Services } from "@/lib/store/services"
import { AppStoreContext } from "@/lib/store/useAppStore"

import { CrashScreen } from "./CrashScreen"
import { LocaleProvider } from "./LocaleProvider"
import { RootNavigator } from "./RootNavigator"
import { ThemeProvider } from "./ThemeProvider"
import { ToastLayer } from "./ToastLayer"
import { useAppFonts } from "./useAppFonts"
import { useForegroundSync } from "./useForegroundSync"

void SplashScreen.preventAutoHideAsync()

type Props = { services: Services }

export function App({ services }: Props): ReactNode {
  const [store] = useState(() => createAppStore(services))
  const isDataLoaded = useStore(store, state => state.storageStatus !== "loading")
  const areFontsSettled = useAppFonts()
  const isReady = isDataLoaded && areFontsSettled
  useForegroundSync(store)

  useEffect(() => {
    void store.getState().loadStoredData()
  }, [store])

  useEffect(() => {
    if (isReady) SplashScreen.hide()
  }, [isReady])

  if (!isReady) return null

  return (
    <AppStoreContext value={store}>
      <ConfirmationContext value={services.showConfirmation}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <LocaleProvider>
                <ThemeProvider>
                  <ErrorBoundary FallbackComponent={CrashScreen}>
                    <RootNavigator />
                    <ToastLayer isScreenReaderEnabled={services.isScreenReaderEnabled} />
                  </ErrorBoundary>
                </ThemeProvider>
              </LocaleProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </ConfirmationContext>
    </AppStoreContext>
  )
}
