import {useMemo} from 'react';

/** A map's `fitCoordinates`. Keeps its identity while the bounds do, so that a refetch does not undo the user's zoom. */
export function useBoundingCorners(coordinates) {
  const latitudes = coordinates.map(({lat}) => lat);
  const longitudes = coordinates.map(({lng}) => lng);
  const [south, north] = [Math.min(...latitudes), Math.max(...latitudes)];
  const [west, east] = [Math.min(...longitudes), Math.max(...longitudes)];
  return useMemo(
    () => [
      {lat: south, lng: west},
      {lat: north, lng: east},
    ],
    [south, west, north, east],
  );
}
