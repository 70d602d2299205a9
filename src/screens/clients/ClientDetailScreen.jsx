import {useTranslation} from 'react-i18next';
import {Button, LinkButton, NotFoundScreen, Screen} from '../../components';
import {ArchiveButton} from '../../components/archive/ArchiveButton';
import {ArchivedNotice} from '../../components/archive/ArchivedNotice';
import {OpenVisitCard} from '../../components/visits/OpenVisitCard';
import {ROUTES} from '../../constants/routes';
import {useIsSupervisor} from '../../hooks/useIsSupervisor';
import {useRecord} from '../../hooks/useRecord';
import {useSyncRefresh} from '../../hooks/useSyncRefresh';
import {useOpenVisit} from '../../hooks/useVisits';
import {useActiveWorkDay} from '../../hooks/useWorkDay';
import {archiveClient, restoreClient} from '../../store/commands/client';
import {ClientBalanceCard} from './ClientBalanceCard';
import {ClientContactCard} from './ClientContactCard';
import {ClientPinCard} from './ClientPinCard';
import {RecentSales} from './RecentSales';
import {RecentStops} from './RecentStops';
import {RecentVisits} from './RecentVisits';

export function ClientDetailScreen({navigation, route}) {
  const {clientId} = route.params;
  const {t} = useTranslation('clients');
  const client = useRecord('client', clientId);
  const isSupervisor = useIsSupervisor();
  const isOnDuty = useActiveWorkDay() !== null;
  const openVisit = useOpenVisit();
  const {refresh} = useSyncRefresh();

  if (!client) {
    return <NotFoundScreen title={t('client')} />;
  }

  const isInVisit = openVisit?.clientId === clientId;
  const showsCheckInButton =
    !client.archived && !isInVisit && (isOnDuty || !isSupervisor);
  const editButton = isSupervisor && (
    <LinkButton
      label={t('common:actions.edit')}
      onPress={() => navigation.navigate(ROUTES.clientForm, {clientId})}
    />
  );
  const checkInButton = showsCheckInButton && (
    <Button
      label={t('visits:checkIn.title')}
      onPress={() => navigation.navigate(ROUTES.checkIn, {clientId})}
    />
  );

  return (
    <Screen
      title={t('client')}
      headerAction={editButton}
      footer={checkInButton}
      onRefresh={refresh}>
      {client.archived && (
        <ArchivedNotice
          namespace="clients"
          record={client}
          restoreRecord={restoreClient}
        />
      )}
      <ClientContactCard client={client} />
      {isInVisit && <OpenVisitCard visit={openVisit} />}
      <ClientBalanceCard
        clientId={clientId}
        showsSalesButtons={!client.archived && !isInVisit}
      />
      <ClientPinCard client={client} />
      <RecentSales clientId={clientId} />
      <RecentStops clientId={clientId} />
      <RecentVisits clientId={clientId} />
      {isSupervisor && !client.archived && (
        <ArchiveButton
          namespace="clients"
          record={client}
          archiveRecord={archiveClient}
        />
      )}
    </Screen>
  );
}
