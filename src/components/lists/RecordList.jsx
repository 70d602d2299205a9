import {useMemo} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import {useFormatters} from '../../hooks/useFormatters';
import {useRefreshControl} from '../../hooks/useRefreshControl';
import {useStyles} from '../../hooks/useStyles';
import {SectionHeader} from '../headers/SectionHeader';
import {createListItems} from './createListItems';
import {ListCell} from './ListCell';
import {ListFooter, ListPlaceholder} from './listStates';

const FLOATING_ACTION_CLEARANCE = 84;

const getRecordId = record => record.id;

/**
 * A virtualized list that draws each group of rows as one card, and shows its
 * own loading, empty, error and offline states. `records` are already sorted.
 * For a long list, define the getters at module level, so that it regroups only
 * when `records` changes.
 *
 * @param {object} props The remaining props are those of ListPlaceholder and ListFooter.
 * @param {(record: object) => string} [props.getDate] Groups by company date.
 * @param {(record: object) => string} [props.getGroupTitle] Groups by any text.
 * @param {(groupRecords: object[]) => string} [props.getGroupDetail] Text beside a group's title.
 */
export function RecordList({
  records,
  renderRow,
  getKey = getRecordId,
  getDate,
  getGroupTitle,
  getGroupDetail,
  header,
  onRefresh,
  onEndReached,
  ...stateProps
}) {
  const styles = useStyles(createStyles);
  const {formatRelativeDate} = useFormatters();
  const refreshControl = useRefreshControl(onRefresh);
  const getGroupKey = getDate ?? getGroupTitle;
  const items = useMemo(
    () => createListItems(records, {getKey, getGroupKey}),
    [records, getKey, getGroupKey],
  );

  function renderItem({item, index}) {
    if (item.type === 'header') {
      return (
        <SectionHeader
          title={getDate ? formatRelativeDate(item.groupKey) : item.groupKey}
          detail={getGroupDetail?.(item.groupRecords)}
          style={[styles.groupHeader, index > 0 && styles.laterGroupHeader]}
        />
      );
    }
    return (
      <ListCell
        hasDivider={!item.isFirst}
        style={[
          styles.cell,
          item.isFirst && styles.firstCell,
          item.isLast && styles.lastCell,
        ]}>
        {renderRow(item.record)}
      </ListCell>
    );
  }

  const hasRecords = records.length > 0;
  return (
    <FlatList
      data={items}
      renderItem={renderItem}
      ListHeaderComponent={header || null}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={<ListPlaceholder {...stateProps} />}
      ListFooterComponent={hasRecords ? <ListFooter {...stateProps} /> : null}
      onEndReached={onEndReached}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        hasRecords && styles.filledContent,
      ]}
    />
  );
}

const createStyles = ({colors, radii, spacing}) =>
  StyleSheet.create({
    content: {
      flexGrow: 1,
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.xs,
    },
    filledContent: {paddingBottom: FLOATING_ACTION_CLEARANCE},
    header: {gap: spacing.md, marginBottom: spacing.md},
    groupHeader: {paddingBottom: spacing.sm},
    laterGroupHeader: {paddingTop: spacing.lg},
    cell: {backgroundColor: colors.card, overflow: 'hidden'},
    firstCell: {
      borderTopLeftRadius: radii.card,
      borderTopRightRadius: radii.card,
    },
    lastCell: {
      borderBottomLeftRadius: radii.card,
      borderBottomRightRadius: radii.card,
    },
  });
