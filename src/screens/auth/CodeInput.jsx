import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {CodeField} from 'react-native-confirmation-code-field';
import {AppText} from '../../components';
import {useStyles} from '../../hooks/useStyles';

export const CODE_LENGTH = 6;

// Leaves room for a pasted code with spaces around or inside it.
const MAX_INPUT_LENGTH = 20;

export function CodeInput({value, onChange, hasError}) {
  const {t} = useTranslation('auth');
  const styles = useStyles(createStyles);

  const renderCell = ({index, symbol, isFocused}) => (
    <View
      key={index}
      aria-hidden
      style={[
        styles.cell,
        hasError && styles.invalid,
        isFocused && styles.focused,
      ]}>
      <AppText variant="headline">{symbol}</AppText>
    </View>
  );

  return (
    <CodeField
      value={value}
      onChangeText={text =>
        onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))
      }
      cellCount={CODE_LENGTH}
      maxLength={MAX_INPUT_LENGTH}
      renderCell={renderCell}
      rootStyle={styles.cells}
      aria-label={t('verifyCode.code')}
      inputMode="numeric"
      textContentType="oneTimeCode"
      autoFocus
    />
  );
}

const createStyles = ({colors, radii, spacing, tones}) =>
  StyleSheet.create({
    cells: {justifyContent: 'center', gap: spacing.sm},
    cell: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      maxWidth: 50,
      height: 58,
      borderWidth: 1,
      borderColor: colors.outline,
      borderRadius: radii.control,
    },
    invalid: {borderColor: tones.error.foreground},
    focused: {
      borderWidth: 2,
      borderColor: colors.link,
      backgroundColor: tones.info.background,
    },
  });
