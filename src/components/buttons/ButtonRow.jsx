import {Children} from 'react';
import {StyleSheet, View} from 'react-native';
import {useIsNarrowScreen} from '../../hooks/useIsNarrowScreen';
import {Row} from '../layout/Row';

/** Lays buttons side by side, and wraps those that don't fit. */
export function ButtonRow({children}) {
  const buttons = Children.toArray(children);
  const hasEqualHalves = !useIsNarrowScreen() && buttons.length === 2;
  return (
    <Row isWrapping>
      {buttons.map(button => (
        <View
          key={button.key}
          style={[styles.cell, hasEqualHalves && styles.half]}>
          {button}
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  cell: {flexGrow: 1, maxWidth: '100%'},
  half: {minWidth: '48%'},
});
