// About 450 m, so that a single coordinate is shown with its surrounding streets.
const MIN_SPAN_DEGREES = 0.004;
const TILE_SIZE_DP = 256;
const NO_PADDING = {top: 0, right: 0, bottom: 0, left: 0};

export function convertToLatLng({lat, lng}) {
  return {latitude: lat, longitude: lng};
}

function calculateRange(values) {
  const min = values.reduce((a, b) => Math.min(a, b));
  const max = values.reduce((a, b) => Math.max(a, b));
  const margin = Math.max(0, MIN_SPAN_DEGREES - (max - min)) / 2;
  return [min - margin, max + margin];
}

/** Returns two opposite corners that enclose the non-empty `coordinates`. */
export function calculateFitCorners(coordinates) {
  const [south, north] = calculateRange(coordinates.map(({lat}) => lat));
  const [west, east] = calculateRange(coordinates.map(({lng}) => lng));
  return [
    {latitude: south, longitude: west},
    {latitude: north, longitude: east},
  ];
}

/** Google Maps throws when the padding leaves no area to fit into. */
export function limitEdgePadding(padding, {width, height}) {
  const hasArea =
    padding.left + padding.right < width &&
    padding.top + padding.bottom < height;
  return hasArea ? padding : NO_PADDING;
}

/** @returns {import('../adapterTypes').MapViewport} */
export function convertRegionToViewport(region, widthDp) {
  const {latitude, longitude, latitudeDelta, longitudeDelta} = region;
  // Android's longitudeDelta is negative across the antimeridian.
  const lngSpan = longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta;
  return {
    zoom: Math.log2((360 / lngSpan) * (widthDp / TILE_SIZE_DP)),
    bounds: [
      longitude - lngSpan / 2,
      latitude - latitudeDelta / 2,
      longitude + lngSpan / 2,
      latitude + latitudeDelta / 2,
    ],
  };
}
