import {useTranslation} from 'react-i18next';
import {useRecord} from './useRecord';

/** An employee's phone knows only their direct manager, not every supervisor. */
export function useActorName(userId) {
  const {t} = useTranslation();
  return useRecord('user', userId)?.name ?? t('unknownSupervisor');
}
