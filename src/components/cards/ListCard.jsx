import {Children, isValidElement} from 'react';
import {StyleSheet} from 'react-native';
import {ListCell} from '../lists/ListCell';
import {Card} from './Card';

/** A card of a few rows with dividers. RecordList is the virtualized equivalent. */
export function ListCard({children}) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card style={styles.card}>
      {rows.map((row, index) => (
        <ListCell key={row.key} hasDivider={index > 0}>
          {row}
        </ListCell>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 0, padding: 0},
});
