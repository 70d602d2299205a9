import {useTranslation} from 'react-i18next';
import {StatusChip} from '../../components';
import {getUserStatus} from '../../domain/users';

const STATUS_STYLES = {
  active: {tone: 'success', icon: 'check'},
  invited: {tone: 'warning', icon: 'email-outline'},
  deactivated: {tone: 'neutral', icon: 'cancel'},
};

export function UserStatusChip({user}) {
  const {t} = useTranslation('users');
  const status = getUserStatus(user);
  return (
    <StatusChip label={t(`statuses.${status}`)} {...STATUS_STYLES[status]} />
  );
}
