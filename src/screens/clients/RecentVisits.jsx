import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ROUTES} from '../../constants/routes';
import {usePagedRecords} from '../../hooks/usePagedRecords';
import {useClientVisits} from '../../hooks/useVisits';
import {ClientVisitRow} from './ClientVisitRow';
import {RecentRecords} from './RecentRecords';

export function RecentVisits({clientId}) {
  const {t} = useTranslation('clients');
  const navigation = useNavigation();
  const visits = useClientVisits(clientId);
  const query = usePagedRecords('visit', {clientId});
  return (
    <RecentRecords
      title={t('detail.recentVisits')}
      records={visits}
      query={query}
      renderRow={visit => (
        <ClientVisitRow key={visit.id} visit={visit} showsDate />
      )}
      emptyMessage={t('detail.noVisits')}
      onSeeAll={() => navigation.navigate(ROUTES.clientVisits, {clientId})}
    />
  );
}
