import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Avatar, ListRow} from '../../components';
import {ROUTES} from '../../constants/routes';
import {getDutyDurationMs} from '../../domain/workDay';
import {useFormatters} from '../../hooks/useFormatters';
import {AttendanceChip} from './AttendanceChip';
import {getDisplayStatus} from './attendanceStyles';

function useDaySummary({workDay, leave}) {
  const {t} = useTranslation('attendance');
  const {formatDateRange, formatDuration, formatTime} = useFormatters();

  if (!workDay) {
    return (
      leave &&
      `${t(`leave:types.${leave.type}`)} · ${formatDateRange(leave.fromDate, leave.toDate)}`
    );
  }
  if (workDay.status === 'onDuty') {
    return t('team.onDutySince', {time: formatTime(workDay.startAt)});
  }
  const hours =
    workDay.status === 'autoEnded'
      ? t('workDay:status.autoEnded')
      : formatDuration(getDutyDurationMs(workDay));
  return `${formatTime(workDay.startAt)}–${formatTime(workDay.endAt)} · ${hours}`;
}

/** Opens the month of `day.user`. */
export function TeamAttendanceRow({day}) {
  const navigation = useNavigation();
  const {user, userId, date} = day;
  return (
    <ListRow
      leading={<Avatar name={user.name} />}
      title={user.name}
      subtitle={useDaySummary(day)}
      trailing={<AttendanceChip status={getDisplayStatus(day)} />}
      onPress={() => navigation.navigate(ROUTES.userAttendance, {userId, date})}
    />
  );
}
