import {memo, useCallback, useContext} from 'react';
import {StyleSheet} from 'react-native';
import {useStyles} from '../../hooks/useStyles';
import {renderFieldScrollView} from '../layout/FieldScrollView';
import {BackgroundContext} from '../layout/screenContexts';
import {ListCell} from '../lists/ListCell';
import {VirtualList} from '../lists/VirtualList';

// Every keystroke in a form's header or footer re-renders the list.
const LineCell = memo(function LineCell({line, renderLine, isFirst, isLast}) {
  const styles = useStyles(createStyles);
  const isOutlined = useContext(BackgroundContext) === 'card';
  return (
    <ListCell
      hasDivider={!isFirst}
      style={[
        styles.cell,
        isOutlined && styles.outlinedCell,
        isFirst && styles.firstCell,
        isLast && styles.lastCell,
      ]}>
      {renderLine(line)}
    </ListCell>
  );
});

/**
 * The whole content of an order's screen: `header`, the lines as one card, and
 * `footer`. It is virtualized, since an order has up to 500 lines.
 * `renderLine` must be memoized.
 */
export function ItemList({lines, renderLine, header, footer}) {
  const styles = useStyles(createStyles);
  const lastIndex = lines.length - 1;
  const renderItem = useCallback(
    ({item: line, index}) => (
      <LineCell
        line={line}
        renderLine={renderLine}
        isFirst={index === 0}
        isLast={index === lastIndex}
      />
    ),
    [lastIndex, renderLine],
  );

  return (
    <VirtualList
      data={lines}
      keyExtractor={line => String(line.key)}
      renderItem={renderItem}
      renderScrollComponent={renderFieldScrollView}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.footer}
      // On Android, clipping makes an input near the bottom lose focus when the keyboard opens.
      removeClippedSubviews={false}
      contentContainerStyle={styles.content}
    />
  );
}

const createStyles = ({colors, radii, spacing}) =>
  StyleSheet.create({
    content: {padding: spacing.lg, paddingTop: spacing.xs},
    header: {gap: spacing.md},
    footer: {gap: spacing.md, marginTop: spacing.md},
    cell: {
      borderLeftWidth: 1,
      borderRightWidth: 1,
      borderColor: colors.card,
      backgroundColor: colors.card,
      overflow: 'hidden',
    },
    outlinedCell: {borderColor: colors.divider},
    firstCell: {
      marginTop: spacing.md,
      borderTopWidth: 1,
      borderTopLeftRadius: radii.card,
      borderTopRightRadius: radii.card,
    },
    lastCell: {
      borderBottomWidth: 1,
      borderBottomLeftRadius: radii.card,
      borderBottomRightRadius: radii.card,
    },
  });
