import {toTimeMs} from '../domain/time';
import {selectWorkDayPoints} from '../store/selectors/workDay';
import {useIsScreenActive} from './useIsScreenActive';
import {usePausedSelector} from './usePausedSelector';

/**
 * The later of `fix` and the tracker's last point, within `workDay`. Is null
 * when there is neither, and when `workDay` is null.
 */
export function useLastKnownPosition(workDay, fix) {
  // Otherwise a hidden list would sort all clients again for every point.
  const lastPoint = usePausedSelector(
    state => workDay && selectWorkDayPoints(state, workDay.id).at(-1),
    {isPaused: !useIsScreenActive()},
  );
  if (!workDay) {
    return null;
  }
  const earliestFixMs = toTimeMs(lastPoint?.recordedAt ?? workDay.startAt);
  return fix && fix.timestampMs >= earliestFixMs ? fix : (lastPoint ?? null);
}
