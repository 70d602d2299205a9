import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {selectCompany} from '../store/selectors/session';
import {useActorName} from './useActorName';
import {useFormatters} from './useFormatters';
import {useRecord} from './useRecord';

/** @returns {import('../i18n/shareTexts').ShareContext} */
export function useShareContext({clientId, userId}) {
  const {t} = useTranslation();
  const formatters = useFormatters();
  const company = useSelector(selectCompany);
  const client = useRecord('client', clientId);
  const ownerName = useActorName(userId);
  return {
    t,
    formatters,
    companyName: company.name,
    clientName: client?.name,
    ownerName,
  };
}
