import {useTranslation} from 'react-i18next';
import {EmptyState, Screen} from '../../components';
import {VisitList} from '../../components/visits/VisitList';
import {useRecord} from '../../hooks/useRecord';
import {useClientVisits} from '../../hooks/useVisits';
import {ClientVisitRow} from './ClientVisitRow';

export function ClientVisitsScreen({route}) {
  const {clientId} = route.params;
  const {t} = useTranslation('clients');
  const client = useRecord('client', clientId);
  const visits = useClientVisits(clientId);
  return (
    <Screen
      title={
        client ? t('detail.allVisits', {name: client.name}) : t('visits:title')
      }
      layout="fill">
      <VisitList
        visits={visits}
        filters={{clientId}}
        renderRow={visit => <ClientVisitRow visit={visit} />}
        emptyState={
          <EmptyState
            icon="store-marker-outline"
            title={t('detail.noVisits')}
          />
        }
      />
    </Screen>
  );
}
