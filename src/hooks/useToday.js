import {useCallback} from 'react';
import {useSelector} from 'react-redux';
import {getLocalDate, MINUTE_MS} from '../domain/time';
import {selectTimeZone} from '../store/selectors/session';
import {useClockValue} from './useClockValue';

/** Today's `YYYY-MM-DD` in the company's zone; renders only when it changes. */
export function useToday() {
  const timeZone = useSelector(selectTimeZone);
  const getDate = useCallback(
    timeMs => getLocalDate(timeMs, timeZone),
    [timeZone],
  );
  return useClockValue(getDate, MINUTE_MS);
}
