export type Coordinates = { latitude: number; longitude: number }

const EARTH_RADIUS_M = 6_371_000
const RADIANS_PER_DEGREE = Math.PI / 180

/** Returns the haversine distance, rounded to whole metres. */
export function calculateDistanceM(origin: Coordinates, destination: Coordinates): number {
  const latitudeDelta = (destination.latitude - origin.latitude) * RADIANS_PER_DEGREE
  const longitudeDelta = (destination.longitude - origin.longitude) * RADIANS_PER_DEGREE
  const haversine =
    Math.sin(latitudeDelta / 2) ** 2 +
    Math.cos(origin.latitude * RADIANS_PER_DEGREE) *
      Math.cos(destination.latitude * RADIANS_PER_DEGREE) *
      Math.sin(longitudeDelta / 2) ** 2
  // At antipodes, floating-point error can push haversine above 1, where asin returns NaN.
  return Math.round(2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(haversine, 1))))
}
