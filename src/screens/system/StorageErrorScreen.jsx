import {useTranslation} from 'react-i18next';
import {ErrorState, Screen} from '../../components';
import {useApplication} from '../../providers/ApplicationProvider';

/** Shown when the keychain or the local store can't be read at launch. */
export function StorageErrorScreen() {
  const {t} = useTranslation();
  const {restoreSession} = useApplication();
  return (
    <Screen header={null} layout="fill">
      <ErrorState
        title={t('states.unavailable.title')}
        message={t('states.unavailable.message')}
        onRetry={restoreSession}
      />
    </Screen>
  );
}
