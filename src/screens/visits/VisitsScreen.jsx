import {useTranslation} from 'react-i18next';
import {EmptyState, PagedRecordList, Screen} from '../../components';
import {ScopedListToolbar} from '../../components/filters/ScopedListToolbar';
import {VisitRow} from '../../components/visits/VisitRow';
import {ROUTES} from '../../constants/routes';
import {getVisitDate} from '../../domain/visit';
import {useFormatters} from '../../hooks/useFormatters';
import {useRecord} from '../../hooks/useRecord';
import {useScopedRecords} from '../../hooks/useScopedRecords';
import {useVisits} from '../../hooks/useVisits';

const FILTER_NAMES = ['clientId', 'userId'];

export function VisitsScreen({navigation}) {
  const {t} = useTranslation('visits');
  const visits = useVisits();
  const list = useScopedRecords('visit', visits, FILTER_NAMES);
  const isOwnScope = list.scope === 'mine';

  const emptyState = (
    <EmptyState
      icon="store-marker-outline"
      title={t(`empty.${list.scope}.title`)}
      message={t(`empty.${list.scope}.message`)}
      action={
        isOwnScope && {
          label: t('checkIn.title'),
          onPress: () => navigation.navigate(ROUTES.checkIn),
        }
      }
    />
  );

  return (
    <Screen
      title={t('title')}
      layout="fill"
      toolbar={<ScopedListToolbar list={list} />}>
      <PagedRecordList
        key={JSON.stringify(list.filters)}
        paging={list.paging}
        records={list.records}
        isFiltered={list.isFiltered}
        getDate={getVisitDate}
        renderRow={visit => (
          <ScopedVisitRow visit={visit} showsUser={!isOwnScope} />
        )}
        emptyState={emptyState}
      />
    </Screen>
  );
}

function ScopedVisitRow({visit, showsUser}) {
  const {formatTime} = useFormatters();
  const user = useRecord('user', visit.userId);
  const client = useRecord('client', visit.clientId);
  const details = [
    formatTime(visit.checkInAt),
    showsUser ? user?.name : client?.addressLine,
  ];
  return (
    <VisitRow visit={visit} subtitle={details.filter(Boolean).join(' · ')} />
  );
}
