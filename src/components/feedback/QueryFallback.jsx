import {useTranslation} from 'react-i18next';
import {translateError} from '../../i18n/translateError';
import {radii} from '../../theme/metrics';
import {OutdatedNotice} from './OutdatedNotice';
import {Skeleton} from './Skeleton';

/** Replaces a card of `height` dp while its `useOnlineQuery` has no data. */
export function QueryFallback({query, height}) {
  const {t} = useTranslation();
  if (!query.error) {
    return <Skeleton height={height} radius={radii.card} />;
  }
  const message = query.isOffline
    ? t('states.offline.message')
    : translateError(query.error);
  return <OutdatedNotice query={query} message={message} />;
}
