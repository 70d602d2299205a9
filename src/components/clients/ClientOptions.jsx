import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {useClientSearch} from '../../hooks/useClientSearch';
import {selectActiveClients} from '../../store/selectors/client';
import {NoResultsState} from '../feedback/emptyStatePresets';
import {ListCell} from '../lists/ListCell';
import {SheetList} from '../sheets/SheetList';
import {ClientRow} from './ClientRow';
import {NoClientsState} from './NoClientsState';

const SELECTED_ROW_PROPS = {icon: 'check', tone: 'success'};

/** A sheet's searchable list of the active clients, nearest first on duty. */
export function ClientOptions({
  selectedIds,
  isMultiple = false,
  onSelect,
  onClose,
}) {
  const {t} = useTranslation('clients');
  const [query, setQuery] = useState('');
  const {matches, position} = useClientSearch(
    useSelector(selectActiveClients),
    query,
  );

  const renderClient = ({item: client, index}) => (
    <ListCell hasDivider={index > 0}>
      <ClientRow
        client={client}
        position={position}
        role={isMultiple ? 'checkbox' : 'radio'}
        aria-checked={selectedIds.includes(client.id)}
        onPress={() => onSelect(client.id)}
        {...(selectedIds.includes(client.id) && SELECTED_ROW_PROPS)}
      />
    </ListCell>
  );

  return (
    <SheetList
      query={query}
      onQueryChange={setQuery}
      searchPlaceholder={t('search')}
      role={isMultiple ? 'group' : 'radiogroup'}
      data={matches}
      renderItem={renderClient}
      ListEmptyComponent={
        query ? <NoResultsState /> : <NoClientsState onNavigate={onClose} />
      }
    />
  );
}
