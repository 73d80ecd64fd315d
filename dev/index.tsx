import "react-native-get-random-values"
import "./preview.css"

import AsyncStorage from "@react-native-async-storage/async-storage"
import { registerRootComponent } from "expo"
import type { ReactNode } from "react"
import { AccessibilityInfo, Platform } from "react-native"

import { App } from "@/app/App"
import { showNativeConfirmation } from "@/lib/confirmation/showNativeConfirmation"
import { expoFileService } from "@/lib/files/expoFileService"
import type { Services } from "@/lib/store/services"

import { BrowserDialog, showBrowserConfirmation } from "./BrowserDialog"
import { browserFileService } from "./browserFileService"
import { ControlPanel } from "./ControlPanel"
import { createDevControls, useDevState } from "./devControls"
import { createFakeGeocoder } from "./fakeGeocoder"
import { createFakeLocationSource } from "./fakeLocation"
import { createFaultyStorage } from "./faultyStorage"

const fakes = {
  locationSource: createFakeLocationSource(),
  geocoder: createFakeGeocoder(),
  storage: createFaultyStorage(AsyncStorage),
}

const devControls = createDevControls(fakes)
globalThis.devControls = devControls

const sharedServices = {
  ...fakes,
  locationSource: {
    ...fakes.locationSource,
    // The fake opens no other app, so no foreground event would show the granted permission.
    openSystemSettings: () =>
      fakes.locationSource.openSystemSettings().then(devControls.restartApp),
  },
}

// In a browser Alert.alert does nothing, there is no share sheet, and a screen reader is always reported.
const services: Services =
  Platform.OS === "web"
    ? {
        ...sharedServices,
        showConfirmation: showBrowserConfirmation,
        fileService: browserFileService,
        isScreenReaderEnabled: async () => false,
      }
    : {
        ...sharedServices,
        showConfirmation: showNativeConfirmation,
        fileService: expoFileService,
        isScreenReaderEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),
      }

function DevRoot(): ReactNode {
  const launchCount = useDevState(state => state.launchCount)
  const isPanelVisible = useDevState(state => state.isPanelVisible)
  return (
    <>
      <App key={launchCount} services={services} />
      {isPanelVisible && <ControlPanel controls={devControls} />}
      <BrowserDialog />
    </>
  )
}

registerRootComponent(DevRoot)
