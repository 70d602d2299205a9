import {useCallback} from 'react';
import {useSelector} from 'react-redux';
import {getLocalDate, MINUTE_MS} from '../domain/time';
import {findWorkDate} from '../domain/workWindow';
import {selectCurrentSchedule} from '../store/selectors/session';
import {useClockValue} from './useClockValue';

/** Like `useToday`, but an overnight shift keeps the date of its start. */
export function useWorkDate() {
  const schedule = useSelector(selectCurrentSchedule);
  const getDate = useCallback(
    timeMs =>
      findWorkDate(schedule, timeMs) ?? getLocalDate(timeMs, schedule.timeZone),
    [schedule],
  );
  return useClockValue(getDate, MINUTE_MS);
}
