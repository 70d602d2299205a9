import {useTranslation} from 'react-i18next';
import {StatusChip} from '../badges/StatusChip';
import {LEAVE_STATUS_STYLES} from './leaveStyles';

export function LeaveStatusChip({status}) {
  const {t} = useTranslation('leave');
  return (
    <StatusChip
      {...LEAVE_STATUS_STYLES[status]}
      label={t(`statuses.${status}`)}
    />
  );
}
