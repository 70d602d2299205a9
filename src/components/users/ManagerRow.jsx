import {useTranslation} from 'react-i18next';
import {useRecord} from '../../hooks/useRecord';
import {DetailRow} from '../lists/DetailRow';

export function ManagerRow({user}) {
  const {t} = useTranslation('users');
  const manager = useRecord('user', user.managerId);

  function getValue() {
    if (!manager) {
      return t('noManager');
    }
    return manager.active
      ? manager.name
      : t('deactivatedManager', {name: manager.name});
  }

  return <DetailRow label={t('fields.manager')} value={getValue()} />;
}
