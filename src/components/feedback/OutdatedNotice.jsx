import {useTranslation} from 'react-i18next';
import {useFormatters} from '../../hooks/useFormatters';
import {Notice} from './Notice';

/**
 * Shown when `query`, from `useOnlineQuery`, has failed but the screen still has
 * content. `message` defaults to the time of the last response.
 */
export function OutdatedNotice({
  query: {fetchedAt, isOffline, refresh},
  message,
}) {
  const {t} = useTranslation();
  const {formatTime} = useFormatters();
  return (
    <Notice
      tone={isOffline ? 'neutral' : 'warning'}
      icon="cloud-clock-outline"
      message={message ?? t('states.outdated', {time: formatTime(fetchedAt)})}
      action={!isOffline && {label: t('actions.retry'), onPress: refresh}}
    />
  );
}
