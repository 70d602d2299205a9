import {useTranslation} from 'react-i18next';
import {StatusChip} from '../../components';
import {ATTENDANCE_STYLES} from './attendanceStyles';

export function AttendanceChip({status}) {
  const {t} = useTranslation('attendance');
  return (
    <StatusChip
      {...ATTENDANCE_STYLES[status]}
      label={t(`statuses.${status}`)}
    />
  );
}
