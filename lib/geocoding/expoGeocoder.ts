import { type LocationGeocodedAddress, reverseGeocodeAsync } from "expo-location"

import type { Geocoder } from "./geocoder"

/** Matches "12", "12a", "12 B", "12-14" and "12/3". */
const HOUSE_NUMBER_PATTERN = /^\d+\s?[a-z]?([-–/]\d+[a-z]?)*$/i

function selectName(address: LocationGeocodedAddress): string | null {
  const { name, street, streetNumber, district, city } = address
  // On Android, name is often only the house number.
  const isHouseNumber = name === streetNumber || HOUSE_NUMBER_PATTERN.test(name ?? "")
  if (name && !isHouseNumber) return name
  if (street) return [street, streetNumber ?? name].filter(Boolean).join(" ")
  return district || city || null
}

export const expoGeocoder: Geocoder = {
  async suggestName(latitude, longitude) {
    const [address] = await reverseGeocodeAsync({ latitude, longitude }).catch(() => [])
    return address ? selectName(address) : null
  },
}
