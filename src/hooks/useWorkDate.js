import {selectWorkDate} from '../store/selectors/workDay';
import {useClockSelector} from './useClockValue';

/** Like `useToday`, but an overnight shift keeps the date of its start. */
export function useWorkDate() {
  return useClockSelector(selectWorkDate);
}
