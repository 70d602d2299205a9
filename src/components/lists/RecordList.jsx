import {memo, useMemo} from 'react';
import {StyleSheet} from 'react-native';
import {useFormatters} from '../../hooks/useFormatters';
import {useRefreshControl} from '../../hooks/useRefreshControl';
import {useStyles} from '../../hooks/useStyles';
import {SectionHeader} from '../headers/SectionHeader';
import {createListItems} from './createListItems';
import {ListCell} from './ListCell';
import {ListFooter, ListPlaceholder} from './listStates';
import {useSearchPreview} from './useSearchPreview';
import {VirtualList} from './VirtualList';

const FLOATING_ACTION_CLEARANCE = 84;

const getRecordId = record => record.id;

const RecordCell = memo(function RecordCell({
  record,
  renderRow,
  isFirst,
  isLast,
}) {
  const styles = useStyles(createStyles);
  return (
    <ListCell
      hasDivider={!isFirst}
      style={[
        styles.cell,
        isFirst && styles.firstCell,
        isLast && styles.lastCell,
      ]}>
      {renderRow(record)}
    </ListCell>
  );
});

/**
 * A virtualized list that draws each group of rows as one card, and shows its
 * own loading, empty, error and offline states. `records` are already sorted.
 * For a long list, define the getters at module level, so that it regroups only
 * when `records` changes, and memoize `renderRow`, so that only changed rows render.
 *
 * @param {object} props The remaining props are those of ListPlaceholder and ListFooter.
 * @param {(record: object) => string} [props.getDate] Groups by company date.
 * @param {(record: object) => string} [props.getGroupTitle] Groups by any text.
 * @param {(groupRecords: object[]) => string} [props.getGroupDetail] Text beside a group's title.
 * @param {string} [props.searchText] The text of a search field outside the list.
 */
export function RecordList({
  records,
  renderRow,
  getKey = getRecordId,
  getDate,
  getGroupTitle,
  getGroupDetail,
  searchText,
  header,
  initialNumToRender,
  onRefresh,
  onEndReached,
  renderScrollComponent,
  ...stateProps
}) {
  const styles = useStyles(createStyles);
  const {formatRelativeDate} = useFormatters();
  const refreshControl = useRefreshControl(onRefresh);
  const getGroupKey = getDate ?? getGroupTitle;
  const {visibleResults, listProps} = useSearchPreview(records, searchText);
  const items = useMemo(
    () => createListItems(visibleResults, {getKey, getGroupKey}),
    [visibleResults, getKey, getGroupKey],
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
      <RecordCell
        record={item.record}
        renderRow={renderRow}
        isFirst={item.isFirst}
        isLast={item.isLast}
      />
    );
  }

  const hasRecords = records.length > 0;
  return (
    <VirtualList
      {...listProps}
      data={items}
      renderItem={renderItem}
      initialNumToRender={initialNumToRender}
      renderScrollComponent={renderScrollComponent}
      ListHeaderComponent={header || null}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={<ListPlaceholder {...stateProps} />}
      ListFooterComponent={hasRecords ? <ListFooter {...stateProps} /> : null}
      onEndReached={onEndReached}
      refreshControl={refreshControl}
      // On Android, clipping a row under the keyboard would close the sheet that it opened.
      removeClippedSubviews={false}
      contentContainerStyle={[
        styles.content,
        (hasRecords || stateProps.error) && styles.floatingActionClearance,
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
    floatingActionClearance: {paddingBottom: FLOATING_ACTION_CLEARANCE},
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
