import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {RecordList, Screen, SearchField} from '../../components';
import {ClientRow} from '../../components/clients/ClientRow';
import {NoClientsState} from '../../components/clients/NoClientsState';
import {useClientSearch} from '../../hooks/useClientSearch';
import {useSyncRefresh} from '../../hooks/useSyncRefresh';
import {selectActiveClients} from '../../store/selectors/client';

export function CheckInClientList({onSelect}) {
  const {t} = useTranslation('visits');
  const [query, setQuery] = useState('');
  const {matches, position} = useClientSearch(
    useSelector(selectActiveClients),
    query,
  );
  const {refresh} = useSyncRefresh();
  const renderClient = useCallback(
    client => (
      <ClientRow
        client={client}
        position={position}
        onPress={() => onSelect(client.id)}
      />
    ),
    [onSelect, position],
  );

  return (
    <Screen
      title={t('checkIn.chooseClient')}
      layout="fill"
      toolbar={
        <SearchField
          value={query}
          onChangeText={setQuery}
          placeholder={t('clients:search')}
        />
      }>
      <RecordList
        searchText={query}
        records={matches}
        renderRow={renderClient}
        isFiltered={query !== ''}
        emptyState={<NoClientsState />}
        onRefresh={refresh}
      />
    </Screen>
  );
}
