import * as Location from "expo-location"
import { Linking } from "react-native"

import type { Fix } from "./fix"
import {
  type LocationAccess,
  type LocationSource,
  WATCH_DISTANCE_INTERVAL_M,
} from "./locationSource"

const LOCATION_OPTIONS: Location.LocationOptions = {
  // The default accuracy is about 100 m, which exceeds the smallest maxRangeM.
  accuracy: Location.Accuracy.High,
  // On Android that dialog causes a foreground event, which would request it again.
  mayShowUserSettingsDialog: false,
}

/** Returns null for a negative accuracy, which marks invalid coordinates on iOS. */
function convertToFix({ coords, timestamp }: Location.LocationObject): Fix | null {
  if (coords.accuracy !== null && coords.accuracy < 0) return null
  return {
    latitude: coords.latitude,
    longitude: coords.longitude,
    // Android reports 0 when the accuracy is unknown.
    accuracyM: coords.accuracy || null,
    fixedAt: new Date(timestamp).toISOString(),
  }
}

async function convertToAccess(
  response: Location.LocationPermissionResponse
): Promise<LocationAccess> {
  return {
    permission: response.status,
    canAskAgain: response.canAskAgain,
    isApproximateOnly:
      response.android?.accuracy === "coarse" || response.ios?.accuracy === "reduced",
    isServiceEnabled: await Location.hasServicesEnabledAsync(),
  }
}

export const expoLocationSource: LocationSource = {
  getAccess: () => Location.getForegroundPermissionsAsync().then(convertToAccess),

  requestAccess: () => Location.requestForegroundPermissionsAsync().then(convertToAccess),

  async getFix() {
    const location = await Location.getCurrentPositionAsync(LOCATION_OPTIONS)
    const fix = convertToFix(location)
    if (!fix) throw new Error(`coords.accuracy=${location.coords.accuracy} marks an invalid fix`)
    return fix
  },

  async watch(onFix, onError) {
    const subscription = await Location.watchPositionAsync(
      { ...LOCATION_OPTIONS, distanceInterval: WATCH_DISTANCE_INTERVAL_M },
      location => {
        const fix = convertToFix(location)
        if (fix) onFix(fix)
      },
      onError
    )
    return () => subscription.remove()
  },

  openSystemSettings: () => Linking.openSettings(),
}
