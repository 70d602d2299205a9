import {useTranslation} from 'react-i18next';
import {translateError} from '../../i18n/translateError';
import {EmptyState} from './EmptyState';

function useRetryAction(onRetry) {
  const {t} = useTranslation();
  return (
    onRetry && {label: t('actions.retry'), icon: 'refresh', onPress: onRetry}
  );
}

export function ErrorState({error, onRetry, ...overrides}) {
  const {t} = useTranslation();
  const action = useRetryAction(onRetry);
  return (
    <EmptyState
      scene="warning"
      badgeIcon="close"
      badgeTone="error"
      title={t('states.error.title')}
      message={translateError(error)}
      action={action}
      {...overrides}
    />
  );
}

export function OfflineState({onRetry, ...overrides}) {
  const {t} = useTranslation();
  const action = useRetryAction(onRetry);
  return (
    <EmptyState
      scene="cloud"
      badgeIcon="close"
      badgeTone="warning"
      title={t('states.offline.title')}
      message={t('states.offline.message')}
      action={action}
      {...overrides}
    />
  );
}

export function NoResultsState(overrides) {
  const {t} = useTranslation();
  return (
    <EmptyState
      scene="search"
      badgeIcon={null}
      title={t('states.noResults.title')}
      message={t('states.noResults.message')}
      {...overrides}
    />
  );
}

/** Explains the failure of `query`, a result of `useOnlineQuery`. */
export function QueryErrorState({query: {error, isOffline, refresh}}) {
  return isOffline ? (
    <OfflineState onRetry={refresh} />
  ) : (
    <ErrorState error={error} onRetry={refresh} />
  );
}

/** `icon` names what is locked, such as the camera. */
export function DeniedState({icon = 'close', ...emptyStateProps}) {
  return (
    <EmptyState
      scene="lock"
      badgeIcon={icon}
      badgeTone="error"
      {...emptyStateProps}
    />
  );
}
