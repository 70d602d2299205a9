import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Avatar, ListRow} from '../../components';
import {ROUTES} from '../../constants/routes';
import {getDutyDurationMs} from '../../domain/workDay';
import {useFormatters} from '../../hooks/useFormatters';
import {useIsNarrowScreen} from '../../hooks/useIsNarrowScreen';
import {AttendanceChip} from './AttendanceChip';
import {getDisplayStatus} from './attendanceStyles';

function useDayDetails({workDay, leave}) {
  const {t} = useTranslation('attendance');
  const {formatDateRange, formatDuration, formatTime} = useFormatters();

  if (!workDay) {
    return leave
      ? [
          t(`leave:types.${leave.type}`),
          formatDateRange(leave.fromDate, leave.toDate),
        ]
      : [];
  }
  if (workDay.status === 'onDuty') {
    return [t('team.onDutySince', {time: formatTime(workDay.startAt)})];
  }
  const times = `${formatTime(workDay.startAt)}–${formatTime(workDay.endAt)}`;
  return workDay.status === 'autoEnded'
    ? [times, t('team.autoEnded')]
    : [times, formatDuration(getDutyDurationMs(workDay))];
}

/** Opens the month of `day.user`. */
export function TeamAttendanceRow({day}) {
  const navigation = useNavigation();
  const {user, userId, date} = day;
  const details = useDayDetails(day);
  const separator = useIsNarrowScreen() ? '\n' : ' · ';
  return (
    <ListRow
      leading={<Avatar name={user.name} />}
      title={user.name}
      subtitle={details.join(separator)}
      trailing={<AttendanceChip status={getDisplayStatus(day)} />}
      onPress={() => navigation.navigate(ROUTES.userAttendance, {userId, date})}
    />
  );
}
