import {useContext} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import {useStyles} from '../../hooks/useStyles';
import {BackgroundContext} from '../layout/screenContexts';
import {ListCell} from '../lists/ListCell';

/**
 * The whole content of an order's screen: `header`, the lines as one card, and
 * `footer`. It is virtualized, since an order has up to 500 lines.
 */
export function ItemList({lines, renderLine, header, footer}) {
  const styles = useStyles(createStyles);
  const isOutlined = useContext(BackgroundContext) === 'card';

  const renderItem = ({item: line, index}) => (
    <ListCell
      hasDivider={index > 0}
      style={[
        styles.cell,
        isOutlined && styles.outlinedCell,
        index === 0 && styles.firstCell,
        index === lines.length - 1 && styles.lastCell,
      ]}>
      {renderLine(line)}
    </ListCell>
  );

  return (
    <FlatList
      data={lines}
      keyExtractor={line => String(line.key)}
      renderItem={renderItem}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.footer}
      keyboardShouldPersistTaps="handled"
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
