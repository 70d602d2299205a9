import {useMemo} from 'react';

const EMPTY_BOUNDS = {south: 90, west: 180, north: -90, east: -180};

function extendBounds({south, west, north, east}, {lat, lng}) {
  return {
    south: Math.min(south, lat),
    west: Math.min(west, lng),
    north: Math.max(north, lat),
    east: Math.max(east, lng),
  };
}

/**
 * A map's `fitCoordinates`. Its identity changes only with the bounds, so that a
 * refetch or a new order of `coordinates` does not undo the user's zoom.
 */
export function useBoundingCorners(coordinates) {
  const {south, west, north, east} = coordinates.reduce(
    extendBounds,
    EMPTY_BOUNDS,
  );
  return useMemo(
    () =>
      south > north
        ? []
        : [
            {lat: south, lng: west},
            {lat: north, lng: east},
          ],
    [south, west, north, east],
  );
}
