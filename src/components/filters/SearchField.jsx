import {startTransition, useOptimistic} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useStyles} from '../../hooks/useStyles';
import {IconButton} from '../buttons/IconButton';
import {BaseInput} from '../inputs/BaseInput';
import {Row} from '../layout/Row';
import {Icon} from '../text/Icon';

/**
 * Shows typed text at once and calls `onChangeText` in a transition, so that the
 * next keystroke interrupts the render of outdated results. `isFloating` adds a
 * shadow, for use over a map.
 */
export function SearchField({
  value,
  onChangeText,
  placeholder,
  trailing,
  isFloating = false,
  ...inputProps
}) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const label = placeholder ?? t('actions.search');
  const [text, setText] = useOptimistic(value);

  function changeText(newText) {
    startTransition(() => {
      setText(newText);
      onChangeText(newText);
    });
  }

  return (
    <Row gap="xs" style={[styles.field, isFloating && styles.floating]}>
      <Icon name="magnify" size={24} color="textSecondary" />
      <BaseInput
        aria-label={label}
        placeholder={label}
        value={text}
        onChangeText={changeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
        {...inputProps}
      />
      {text !== '' && (
        <IconButton
          icon="close-circle"
          size={20}
          color="textSecondary"
          label={t('actions.clearSearch')}
          onPress={() => changeText('')}
        />
      )}
      {trailing}
    </Row>
  );
}

const createStyles = ({colors, radii, shadows, spacing}) =>
  StyleSheet.create({
    field: {
      paddingLeft: spacing.md,
      paddingRight: spacing.xs,
      borderWidth: 1,
      borderColor: colors.divider,
      borderRadius: radii.control,
      backgroundColor: colors.card,
    },
    floating: {boxShadow: shadows.floating},
    input: {paddingHorizontal: spacing.xs},
  });
