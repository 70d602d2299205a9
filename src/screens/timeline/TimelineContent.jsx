import {memo, useState} from 'react';
import {StyleSheet} from 'react-native';
import {VirtualList} from '../../components/lists/VirtualList';
import {useRefreshControl} from '../../hooks/useRefreshControl';
import {ROW_COMPONENTS} from './rows';
import {TimelineFooter} from './TimelineFooter';
import {TimelineHeader} from './TimelineHeader';
import {TimelineMap} from './TimelineMap';
import {TimelinePlaceholder} from './TimelinePlaceholder';
import {useRowScroll} from './useRowScroll';

/** Memoized, so that selecting a row or starting a refetch renders no other row. */
const TimelineCell = memo(function TimelineCell({
  row,
  index,
  isLast,
  isSelected,
  onSelect,
  onExpand,
}) {
  const RowComponent = ROW_COMPONENTS[row.type];
  return (
    <RowComponent
      row={row}
      isFirst={index === 0}
      isLast={isLast}
      isSelected={isSelected}
      onPress={() => onSelect(isSelected ? null : row.id)}
      onExpand={() => onExpand(index)}
    />
  );
});

/** The map stays above the list, so that a selected row is seen in both. */
export function TimelineContent({
  user,
  timeline,
  query,
  isOwnCurrentDate,
  hasMap,
  isMapExpanded,
}) {
  const [selectedId, setSelectedId] = useState(null);
  const refreshControl = useRefreshControl(query.refresh);
  const {rows, plan} = timeline;
  const {scrollToRow, listProps} = useRowScroll(rows.length);

  function selectMarkerRow(rowId) {
    setSelectedId(rowId);
    scrollToRow(rows.findIndex(row => row.id === rowId));
  }

  const renderRow = ({item: row, index}) => (
    <TimelineCell
      row={row}
      index={index}
      isLast={index === rows.length - 1}
      isSelected={row.id === selectedId}
      onSelect={setSelectedId}
      onExpand={scrollToRow}
    />
  );

  // Until the server answers, the tables hold only a part of any other day.
  const isComplete =
    Boolean(query.data) || isOwnCurrentDate || timeline.isReplicated;
  // The user's own empty day offers Start Work Day instead of its plan.
  const showsPlan = plan.plannedCount > 0 && !isOwnCurrentDate;
  if (!isComplete || (rows.length === 0 && !showsPlan)) {
    return (
      <TimelinePlaceholder
        query={query}
        isComplete={isComplete}
        isOwnCurrentDate={isOwnCurrentDate}
      />
    );
  }
  return (
    <>
      {hasMap && (
        <TimelineMap
          user={user}
          timeline={timeline}
          selectedId={selectedId}
          isExpanded={isMapExpanded}
          onSelect={selectMarkerRow}
        />
      )}
      <VirtualList
        {...listProps}
        data={rows}
        renderItem={renderRow}
        ListHeaderComponent={
          <TimelineHeader user={user} timeline={timeline} query={query} />
        }
        ListFooterComponent={
          <TimelineFooter isLocalOnly={!query.data} timeline={timeline} />
        }
        refreshControl={refreshControl}
        removeClippedSubviews={false}
        style={styles.list}
      />
    </>
  );
}

const styles = StyleSheet.create({
  list: {flex: 1},
});
