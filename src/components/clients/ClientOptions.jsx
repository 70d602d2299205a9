import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {LIST_WINDOW_SIZE} from '../../constants/limits';
import {useClientSearch} from '../../hooks/useClientSearch';
import {selectActiveClients} from '../../store/selectors/client';
import {spacing} from '../../theme/metrics';
import {NoResultsState} from '../feedback/emptyStatePresets';
import {SearchField} from '../filters/SearchField';
import {ListCell} from '../lists/ListCell';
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
    <>
      <View style={styles.search}>
        <SearchField
          value={query}
          onChangeText={setQuery}
          placeholder={t('search')}
        />
      </View>
      <FlatList
        key={query}
        role={isMultiple ? 'group' : 'radiogroup'}
        data={matches}
        renderItem={renderClient}
        ListEmptyComponent={
          query ? <NoResultsState /> : <NoClientsState onNavigate={onClose} />
        }
        windowSize={LIST_WINDOW_SIZE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.options}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: {paddingHorizontal: spacing.lg, paddingBottom: spacing.sm},
  options: {flexGrow: 1, paddingBottom: spacing.lg},
});
