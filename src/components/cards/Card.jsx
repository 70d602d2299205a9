import {useContext} from 'react';
import {StyleSheet} from 'react-native';
import {useStyles} from '../../hooks/useStyles';
import {Touchable} from '../buttons/Touchable';
import {BackgroundContext} from '../layout/screenContexts';

/** A card with `onPress` is one button, so it must contain no other control. */
export function Card({variant = 'plain', style, ...touchableProps}) {
  const styles = useStyles(createStyles);
  const isOutlined = useContext(BackgroundContext) === 'card';
  return (
    <Touchable
      style={[
        styles.card,
        styles[variant],
        isOutlined && styles.outlined,
        style,
      ]}
      {...touchableProps}
    />
  );
}

const createStyles = ({colors, radii, spacing}) =>
  StyleSheet.create({
    card: {
      gap: spacing.md,
      padding: spacing.lg,
      borderRadius: radii.card,
      overflow: 'hidden',
    },
    plain: {backgroundColor: colors.card},
    primary: {backgroundColor: colors.primary},
    outlined: {borderWidth: 1, borderColor: colors.divider},
  });
