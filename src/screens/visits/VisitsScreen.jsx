import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {EmptyState, PagedRecordList, ScopeTabs, Screen} from '../../components';
import {VisitRow} from '../../components/visits/VisitRow';
import {ROUTES} from '../../constants/routes';
import {getVisitDate} from '../../domain/visit';
import {useFormatters} from '../../hooks/useFormatters';
import {usePagedRecords} from '../../hooks/usePagedRecords';
import {useRecord} from '../../hooks/useRecord';
import {useScope} from '../../hooks/useScope';
import {useVisits} from '../../hooks/useVisits';
import {selectUserId} from '../../store/selectors/session';

export function VisitsScreen({navigation}) {
  const {t} = useTranslation('visits');
  const userId = useSelector(selectUserId);
  const {scope, setScope} = useScope();
  const isOwnScope = scope === 'mine';
  const paging = usePagedRecords('visit', isOwnScope ? {userId} : {});
  const allVisits = useVisits();
  const visits = useMemo(
    () => allVisits.filter(visit => (visit.userId === userId) === isOwnScope),
    [allVisits, userId, isOwnScope],
  );

  const emptyState = (
    <EmptyState
      icon="store-marker-outline"
      title={t(`empty.${scope}.title`)}
      message={t(`empty.${scope}.message`)}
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
      toolbar={<ScopeTabs value={scope} onChange={setScope} />}>
      <PagedRecordList
        key={scope}
        paging={paging}
        records={visits}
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
