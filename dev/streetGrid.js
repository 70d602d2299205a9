// The imaginary city that the preview's map draws and the seeded staff drive
// through. A grid point {x, y} counts blocks from the centre; streets cross at
// integer points. The grid is linear in Web Mercator, as map tiles are.

export const CITY_CENTER = {lat: 48, lng: 11};

const BLOCK_LENGTH_M = 200;
const EARTH_RADIUS_M = 6_371_000;
const RADIANS_PER_DEGREE = Math.PI / 180;
const ROTATION_RADIANS = 14 * RADIANS_PER_DEGREE;
const BLOCKS_PER_RADIAN =
  (EARTH_RADIUS_M * Math.cos(CITY_CENTER.lat * RADIANS_PER_DEGREE)) /
  BLOCK_LENGTH_M;

const projectLatitude = lat => Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE));

function rotatePoint({x, y}, radians) {
  return {
    x: x * Math.cos(radians) - y * Math.sin(radians),
    y: x * Math.sin(radians) + y * Math.cos(radians),
  };
}

export function toGridPoint({lat, lng}) {
  const east = (lng - CITY_CENTER.lng) * RADIANS_PER_DEGREE;
  const north = projectLatitude(lat) - projectLatitude(CITY_CENTER.lat);
  return rotatePoint(
    {x: east * BLOCKS_PER_RADIAN, y: north * BLOCKS_PER_RADIAN},
    -ROTATION_RADIANS,
  );
}

export function toCoordinate(gridPoint) {
  const {x, y} = rotatePoint(gridPoint, ROTATION_RADIANS);
  const north = projectLatitude(CITY_CENTER.lat) + y / BLOCKS_PER_RADIAN;
  return {
    lat: Math.atan(Math.sinh(north)) / RADIANS_PER_DEGREE,
    lng: CITY_CENTER.lng + x / BLOCKS_PER_RADIAN / RADIANS_PER_DEGREE,
  };
}
