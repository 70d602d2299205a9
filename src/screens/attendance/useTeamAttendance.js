import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {listTeamDays} from '../../domain/attendance';
import {useOnlineQuery} from '../../hooks/useOnlineQuery';
import {attendanceApi} from '../../store/endpoints/attendance';
import {selectRecordsById} from '../../store/selectors/records';
import {selectUserId} from '../../store/selectors/session';

/** Returns the days, each with its `user`, of the people whom the current user supervises. */
export function useTeamAttendance(date, queryOptions) {
  const userId = useSelector(selectUserId);
  const usersById = useSelector(state => selectRecordsById(state, 'user'));
  const query = useOnlineQuery(
    attendanceApi.endpoints.listAttendanceDays,
    {date},
    queryOptions,
  );
  const days = useMemo(
    () =>
      listTeamDays(query.data ?? [], usersById).filter(
        day => day.userId !== userId,
      ),
    [query.data, userId, usersById],
  );
  return {days, query};
}
