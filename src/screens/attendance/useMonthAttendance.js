import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {deriveAttendanceDays} from '../../domain/attendance';
import {isOwnDateRetained} from '../../domain/retention';
import {getMonthRange} from '../../domain/time';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {useOnlineQuery} from '../../hooks/useOnlineQuery';
import {useToday} from '../../hooks/useToday';
import {attendanceApi} from '../../store/endpoints/attendance';
import {selectOwnAttendanceRecords} from '../../store/selectors/attendance';

/**
 * Returns a result of `useOnlineQuery` whose `data` is the days of `month`. The
 * current user's recent months are derived from the replica, with no request.
 */
export function useMonthAttendance(userId, month) {
  const records = useSelector(selectOwnAttendanceRecords);
  const timeMs = useCurrentTime();
  const today = useToday();
  const isInReplica =
    userId === records.user.id &&
    isOwnDateRetained(getMonthRange(month).from, today);
  const localDays = useMemo(
    () =>
      isInReplica
        ? deriveAttendanceDays(records, getMonthRange(month), timeMs)
        : null,
    [isInReplica, records, month, timeMs],
  );
  const query = useOnlineQuery(
    attendanceApi.endpoints.listAttendanceDays,
    {userId, month},
    {skip: isInReplica},
  );
  return {...query, data: localDays ?? query.data};
}
