import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {calculateAttendanceTotals} from '../../domain/attendance';
import {getMonth} from '../../domain/time';
import {useIsSupervisor} from '../../hooks/useIsSupervisor';
import {useToday} from '../../hooks/useToday';
import {selectOwnWorkDays} from '../../store/selectors/workDay';
import {useTeamAttendance} from './useTeamAttendance';

/** Describes the team today or, without a team or a connection, the user's own month. */
export function useAttendanceCaption() {
  const {t} = useTranslation('attendance');
  const today = useToday();
  const month = getMonth(today);
  const workDays = useSelector(selectOwnWorkDays);
  const {days} = useTeamAttendance(today, {skip: !useIsSupervisor()});

  if (days.length > 0) {
    const {presentCount} = calculateAttendanceTotals(days);
    return t('captions.team', {presentCount, userCount: days.length});
  }
  const monthWorkDays = workDays.filter(({date}) => date.startsWith(month));
  return t('captions.own', {count: monthWorkDays.length});
}
