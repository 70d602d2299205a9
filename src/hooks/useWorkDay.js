import {selectActiveWorkDay, selectDutyState} from '../store/selectors/workDay';
import {useClockSelector} from './useClockValue';

/** Returns the user's on-duty day, or null from its auto-end on. */
export function useActiveWorkDay() {
  return useClockSelector(selectActiveWorkDay);
}

/** Returns the result of `selectDutyState`, whose `timeMs` changes at every tick. */
export function useDutyState() {
  return useClockSelector(selectDutyState);
}

export function useDutyStatus() {
  return useClockSelector(
    (state, timeMs) => selectDutyState(state, timeMs).status,
  );
}

/** Returns the date of the user's current day, open or ended, if there is one. */
export function useDutyDate() {
  return useClockSelector(
    (state, timeMs) => selectDutyState(state, timeMs).workDay?.date,
  );
}
