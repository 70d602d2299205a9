import {useMemo} from 'react';
import {splitTrack} from '../domain/timelineTrack';
import {useAppTheme} from './useAppTheme';

/** A map's `polylines` for the points of a timeline. A gap is dashed. */
export function useTrackPolylines(points) {
  const {colors} = useAppTheme();
  return useMemo(
    () =>
      splitTrack(points).map((segment, index) => ({
        id: String(index),
        coordinates: segment.points,
        color: segment.isGap ? colors.textSecondary : colors.link,
        isDashed: segment.isGap,
      })),
    [points, colors],
  );
}
