import {useTranslation} from 'react-i18next';
import {translateError} from '../../i18n/translateError';
import {ListSkeleton} from './ListSkeleton';
import {OutdatedNotice} from './OutdatedNotice';

/** Replaces a card of `rowCount` rows while its `useOnlineQuery` has no data. */
export function QueryFallback({query, rowCount}) {
  const {t} = useTranslation();
  if (!query.error) {
    return <ListSkeleton rowCount={rowCount} />;
  }
  const message = query.isOffline
    ? t('states.offline.message')
    : translateError(query.error);
  return <OutdatedNotice query={query} message={message} />;
}
