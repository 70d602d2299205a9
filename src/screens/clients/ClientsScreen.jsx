import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {
  AddButton,
  EmptyState,
  LinkButton,
  RecordList,
  Screen,
  SearchField,
  UnderlineTabs,
} from '../../components';
import {ClientRow} from '../../components/clients/ClientRow';
import {NoClientsState} from '../../components/clients/NoClientsState';
import {ROUTES} from '../../constants/routes';
import {useClientSearch} from '../../hooks/useClientSearch';
import {useImportActions} from '../../hooks/useImportActions';
import {useIsSupervisor} from '../../hooks/useIsSupervisor';
import {useSyncRefresh} from '../../hooks/useSyncRefresh';
import {useAdapters} from '../../providers/ApplicationProvider';
import {
  selectActiveClients,
  selectArchivedClients,
} from '../../store/selectors/client';
import {ClientsMap} from './ClientsMap';

export function ClientsScreen({navigation}) {
  const {t} = useTranslation('clients');
  const {MapView} = useAdapters();
  const isSupervisor = useIsSupervisor();
  const [view, setView] = useState('list');
  const [query, setQuery] = useState('');
  const clients = useSelector(
    view === 'archived' ? selectArchivedClients : selectActiveClients,
  );
  const {matches, position} = useClientSearch(clients, query);
  const {refresh} = useSyncRefresh();
  const {headerAction} = useImportActions(ROUTES.clientImport);

  const viewOptions = ['list', MapView && 'map', isSupervisor && 'archived']
    .filter(Boolean)
    .map(value => ({value, label: t(`views.${value}`)}));
  const toolbar = (
    <>
      {viewOptions.length > 1 && (
        <UnderlineTabs options={viewOptions} value={view} onChange={setView} />
      )}
      {clients.length > 0 && (
        <SearchField
          value={query}
          onChangeText={setQuery}
          placeholder={t('search')}
        />
      )}
    </>
  );
  const addButton = isSupervisor && view === 'list' && clients.length > 0 && (
    <AddButton
      label={t('add')}
      onPress={() => navigation.navigate(ROUTES.clientForm)}
    />
  );

  const renderClient = useCallback(
    client => (
      <ClientRow
        client={client}
        position={position}
        hasChevron={view === 'map' || !position}
        onPress={() =>
          navigation.navigate(ROUTES.clientDetail, {clientId: client.id})
        }
      />
    ),
    [navigation, position, view],
  );

  return (
    <Screen
      title={t('title')}
      headerAction={isSupervisor && <LinkButton {...headerAction} />}
      layout="fill"
      toolbar={toolbar}
      floatingAction={addButton}>
      {view === 'map' && matches.length > 0 ? (
        <ClientsMap
          clients={matches}
          position={position}
          renderClient={renderClient}
        />
      ) : (
        <RecordList
          searchText={query}
          records={matches}
          renderRow={renderClient}
          isFiltered={clients.length > 0}
          emptyState={
            view === 'archived' ? (
              <NoArchivedClientsState />
            ) : (
              <NoClientsState />
            )
          }
          onRefresh={refresh}
        />
      )}
    </Screen>
  );
}

function NoArchivedClientsState() {
  const {t} = useTranslation('clients');
  return (
    <EmptyState
      icon="archive-outline"
      badgeIcon={null}
      title={t('empty.archived.title')}
      message={t('empty.archived.message')}
    />
  );
}

export function useClientsCaption() {
  const {t} = useTranslation('clients');
  return t('activeCount', {count: useSelector(selectActiveClients).length});
}
