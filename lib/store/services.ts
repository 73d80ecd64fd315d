import type { ShowConfirmation } from "@/lib/confirmation/confirmation"
import type { FileService } from "@/lib/files/fileService"
import type { Geocoder } from "@/lib/geocoding/geocoder"
import type { LocationSource } from "@/lib/location/locationSource"
import type { KeyValueStorage } from "@/lib/storage/storageFormat"

/** Everything that an entry point passes to App. */
export type Services = {
  locationSource: LocationSource
  geocoder: Geocoder
  storage: KeyValueStorage
  showConfirmation: ShowConfirmation
  fileService: FileService
  isScreenReaderEnabled: () => Promise<boolean>
}
