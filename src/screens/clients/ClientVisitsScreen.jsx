import {useTranslation} from 'react-i18next';
import {EmptyState, PagedRecordList, Screen} from '../../components';
import {getVisitDate} from '../../domain/visit';
import {usePagedRecords} from '../../hooks/usePagedRecords';
import {useRecord} from '../../hooks/useRecord';
import {useClientVisits} from '../../hooks/useVisits';
import {ClientVisitRow} from './ClientVisitRow';

export function ClientVisitsScreen({route}) {
  const {clientId} = route.params;
  const {t} = useTranslation('clients');
  const client = useRecord('client', clientId);
  const visits = useClientVisits(clientId);
  const paging = usePagedRecords('visit', {clientId});
  return (
    <Screen
      title={
        client ? t('detail.allVisits', {name: client.name}) : t('visits:title')
      }
      layout="fill">
      <PagedRecordList
        paging={paging}
        records={visits}
        getDate={getVisitDate}
        renderRow={visit => <ClientVisitRow visit={visit} />}
        emptyState={
          <EmptyState
            icon="store-marker-outline"
            title={t('detail.noVisits')}
            message={t('detail.noVisitsMessage')}
          />
        }
      />
    </Screen>
  );
}
