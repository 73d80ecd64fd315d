import "react-native-get-random-values"

import AsyncStorage from "@react-native-async-storage/async-storage"
import { registerRootComponent } from "expo"
import type { ReactNode } from "react"
import { AccessibilityInfo } from "react-native"

import { App } from "@/app/App"
import { showNativeConfirmation } from "@/lib/confirmation/showNativeConfirmation"
import { expoFileService } from "@/lib/files/expoFileService"
import { expoGeocoder } from "@/lib/geocoding/expoGeocoder"
import { expoLocationSource } from "@/lib/location/expoLocationSource"
import type { Services } from "@/lib/store/services"

const services: Services = {
  locationSource: expoLocationSource,
  geocoder: expoGeocoder,
  storage: AsyncStorage,
  showConfirmation: showNativeConfirmation,
  fileService: expoFileService,
  isScreenReaderEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),
}

function Root(): ReactNode {
  return <App services={services} />
}

registerRootComponent(Root)
