import {useEffect, useState} from 'react';
import {useSession} from '../providers/SessionProvider';
import {useIsScreenActive} from './useIsScreenActive';
import {useLastKnownPosition} from './useLastKnownPosition';
import {useActiveWorkDay} from './useWorkDay';

/**
 * The user's position for a screen that can stay open all day: one fix when the
 * screen becomes active, then the tracker's points. It keeps no location watch
 * open, and is null off duty, when the location is not read.
 */
export function useSampledPosition() {
  const {locationWatch} = useSession();
  const workDay = useActiveWorkDay();
  const workDayId = workDay?.id;
  const isScreenActive = useIsScreenActive();
  const [fix, setFix] = useState(null);

  useEffect(() => {
    if (workDayId && isScreenActive) {
      locationWatch.getCurrentFix().then(setFix);
    }
  }, [locationWatch, workDayId, isScreenActive]);

  return useLastKnownPosition(workDay, fix);
}
