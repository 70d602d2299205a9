import {useSelector} from 'react-redux';
import {SECOND_MS} from '../domain/time';
import {getDutyState} from '../domain/workDay';
import {selectCurrentSchedule} from '../store/selectors/session';
import {
  selectActiveWorkDay,
  selectOwnWorkDays,
} from '../store/selectors/workDay';
import {useCurrentTime} from './useCurrentTime';

const REFRESH_INTERVAL_MS = 10 * SECOND_MS;

/** Returns the user's on-duty day, or null from its auto-end on. */
export function useActiveWorkDay() {
  const timeMs = useCurrentTime(REFRESH_INTERVAL_MS);
  return useSelector(state => selectActiveWorkDay(state, timeMs));
}

/** Returns the current result of `getDutyState`, with its `timeMs`. */
export function useDutyState() {
  const timeMs = useCurrentTime(REFRESH_INTERVAL_MS);
  const workDays = useSelector(selectOwnWorkDays);
  const schedule = useSelector(selectCurrentSchedule);
  return {...getDutyState(workDays, schedule, timeMs), timeMs};
}
