import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  IconButton,
  SearchField,
  SelectionSheet,
  StatusChip,
} from '../../components';
import {filterMembers} from '../../domain/teamMap';
import {useSheet} from '../../hooks/useSheet';
import {spacing} from '../../theme/metrics';

const FILTERS = ['all', 'onDuty', 'inVisit', 'stale', 'offDuty'];

export function TeamSearchField({
  members,
  text,
  onTextChange,
  filter,
  onFilterChange,
  isFloating,
}) {
  const {t} = useTranslation('team');
  const filterSheet = useSheet();
  const getLabel = value =>
    t(value === 'all' ? 'filter.all' : `status.${value}`);

  const filterButton =
    filter === 'all' ? (
      <IconButton
        icon="filter-variant"
        color="textSecondary"
        label={t('filter.title')}
        onPress={filterSheet.open}
      />
    ) : (
      <View style={styles.activeFilter}>
        <StatusChip
          tone="info"
          icon="filter-variant"
          label={getLabel(filter)}
          accessibilityLabel={t('filter.active', {filter: getLabel(filter)})}
          onPress={filterSheet.open}
        />
      </View>
    );

  return (
    <>
      <SearchField
        value={text}
        onChangeText={onTextChange}
        placeholder={t('search')}
        trailing={filterButton}
        isFloating={isFloating}
      />
      <SelectionSheet
        title={t('filter.title')}
        isOpen={filterSheet.isOpen}
        onClose={filterSheet.close}
        options={FILTERS.map(value => ({
          value,
          label: getLabel(value),
          description: t('peopleCount', {
            count: filterMembers(members, value).length,
          }),
        }))}
        value={filter}
        onSelect={onFilterChange}
      />
    </>
  );
}

const styles = StyleSheet.create({
  activeFilter: {marginRight: spacing.sm},
});
