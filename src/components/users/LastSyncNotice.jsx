import {useTranslation} from 'react-i18next';
import {useFormatters} from '../../hooks/useFormatters';
import {useOnlineQuery} from '../../hooks/useOnlineQuery';
import {accountsApi} from '../../store/endpoints/accounts';
import {Notice} from '../feedback/Notice';

/** Says when `userId` last synced; `message` says what becomes of their unsent work. */
export function LastSyncNotice({userId, message}) {
  const {t} = useTranslation('users');
  const {formatAge} = useFormatters();
  const {data, isLoading} = useOnlineQuery(
    accountsApi.endpoints.getLastSync,
    userId,
  );

  function getTitle() {
    if (!data) {
      return t(isLoading ? 'lastSync.loading' : 'lastSync.unknown');
    }
    return data.lastSyncedAt
      ? t('lastSync.known', {age: formatAge(data.lastSyncedAt)})
      : t('lastSync.none');
  }

  return (
    <Notice
      tone="warning"
      icon="cloud-clock-outline"
      title={getTitle()}
      message={message}
    />
  );
}
