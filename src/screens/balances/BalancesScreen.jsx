import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {
  EmptyState,
  RecordList,
  Screen,
  SearchField,
  StatusChip,
} from '../../components';
import {ClientRow} from '../../components/clients/ClientRow';
import {ROUTES} from '../../constants/routes';
import {searchClients} from '../../domain/client';
import {useFormatters} from '../../hooks/useFormatters';
import {useOnlineQuery} from '../../hooks/useOnlineQuery';
import {salesApi} from '../../store/endpoints/sales';
import {
  selectClientsByBalance,
  selectCompanySnapshot,
} from '../../store/selectors/balance';
import {OwedTotalCard} from './OwedTotalCard';

/** The clients by amount owed. Offline, it shows the last download. */
export function BalancesScreen({navigation}) {
  const {t} = useTranslation('balances');
  const {formatMoney} = useFormatters();
  const [query, setQuery] = useState('');
  const {refresh, isLoading, isOffline, error} = useOnlineQuery(
    salesApi.endpoints.downloadBalances,
    {},
  );
  const snapshot = useSelector(selectCompanySnapshot);
  const clients = useSelector(selectClientsByBalance);
  const matches = useMemo(
    () => (snapshot ? searchClients(clients, query) : []),
    [snapshot, clients, query],
  );

  const renderClient = client => (
    <ClientRow
      client={client}
      value={formatMoney(Math.abs(client.balance))}
      trailing={
        client.balance < 0 && <StatusChip tone="success" label={t('credit')} />
      }
      onPress={() =>
        navigation.navigate(ROUTES.statement, {clientId: client.id})
      }
    />
  );

  return (
    <Screen
      title={t('title')}
      layout="fill"
      toolbar={
        clients.length > 0 && (
          <SearchField
            value={query}
            onChangeText={setQuery}
            placeholder={t('clients:search')}
          />
        )
      }>
      <RecordList
        searchText={query}
        records={matches}
        renderRow={renderClient}
        header={
          matches.length > 0 && (
            <OwedTotalCard clients={matches} asOf={snapshot.asOf} />
          )
        }
        isFiltered={clients.length > 0}
        onRefresh={refresh}
        onRetry={refresh}
        {...(!snapshot && {isLoading: isLoading || !error, isOffline, error})}
        emptyState={
          <EmptyState
            icon="scale-balance"
            badgeIcon="check"
            badgeTone="success"
            title={t('empty.title')}
            message={t('empty.message')}
          />
        }
      />
    </Screen>
  );
}
