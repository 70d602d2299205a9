import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {selectUserId} from '../store/selectors/session';
import {selectOpenVisit, selectVisits} from '../store/selectors/visit';
import {useClockSelector} from './useClockValue';
import {useToday} from './useToday';
import {useDutyDate} from './useWorkDay';

/** Returns the visits on this phone, of all users, latest check-in first. */
export function useVisits() {
  return useClockSelector(selectVisits);
}

export function useVisit(visitId) {
  return useVisits().find(visit => visit.id === visitId);
}

export function useClientVisits(clientId) {
  const visits = useVisits();
  return useMemo(
    () => visits.filter(visit => visit.clientId === clientId),
    [visits, clientId],
  );
}

export function useOpenVisit() {
  return useClockSelector(selectOpenVisit);
}

/** Returns the user's open visit if it has the owner and the client of `record`. */
export function useOpenVisitFor(record) {
  const visit = useOpenVisit();
  const isMatch =
    visit?.userId === record.userId && visit?.clientId === record.clientId;
  return isMatch ? visit : undefined;
}

/** Returns the user's visits of today, or of an overnight shift that reaches into it. */
export function useOwnVisitsToday() {
  const visits = useVisits();
  const userId = useSelector(selectUserId);
  const today = useToday();
  const date = useDutyDate() ?? today;
  return useMemo(
    () =>
      visits.filter(visit => visit.userId === userId && visit.date === date),
    [visits, userId, date],
  );
}
