import {useEffect, useState} from 'react';
import {useSelector} from 'react-redux';
import {toTimeMs} from '../domain/time';
import {useSession} from '../providers/SessionProvider';
import {selectWorkDayPoints} from '../store/selectors/workDay';
import {useIsScreenActive} from './useIsScreenActive';
import {useActiveWorkDay} from './useWorkDay';

/**
 * The user's position for a screen that can stay open all day: one fix when the
 * screen becomes active, then the tracker's points. It keeps no location watch
 * open, and is null off duty, when the location is not read.
 */
export function useSampledPosition() {
  const {locationWatch} = useSession();
  const workDayId = useActiveWorkDay()?.id;
  const isScreenActive = useIsScreenActive();
  const [fix, setFix] = useState(null);
  const lastPoint = useSelector(state =>
    selectWorkDayPoints(state, workDayId).at(-1),
  );

  useEffect(() => {
    if (workDayId && isScreenActive) {
      locationWatch.getCurrentFix().then(setFix);
    }
  }, [locationWatch, workDayId, isScreenActive]);

  if (!workDayId) {
    return null;
  }
  const isPointNewer =
    lastPoint && toTimeMs(lastPoint.recordedAt) > (fix?.timestampMs ?? 0);
  return isPointNewer ? lastPoint : fix;
}
