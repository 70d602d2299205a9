/** @typedef {{lat: number, lng: number}} Coordinate In degrees. */

const EARTH_RADIUS_M = 6371000;
const LOW_ACCURACY_THRESHOLD_M = 100;

function toRadians(degrees) {
  return (degrees * Math.PI) / 180;
}

/** Returns the haversine distance between two coordinates. */
export function calculateDistanceM(from, to) {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  // Rounding can push the value above 1 for antipodal coordinates.
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(haversine, 1)));
}

/** Rejects (0, 0), which location providers report when they have no fix. */
export function isValidCoordinate({lat, lng}) {
  const isInRange = Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
  return isInRange && (lat !== 0 || lng !== 0);
}

export function isLowAccuracy({accuracyM}) {
  return accuracyM > LOW_ACCURACY_THRESHOLD_M;
}
