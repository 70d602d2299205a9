import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useStyles} from '../../hooks/useStyles';
import {IconButton} from '../buttons/IconButton';
import {BaseInput} from './BaseInput';

const DIGIT_WIDTH = 10;
const MIN_DIGIT_COUNT = 3;
const DIGITS_ONLY = /^\d*$/;

/** Edits a whole number between `min` and `max`, by its buttons or by typing. */
export function Stepper({
  label,
  value,
  onChange,
  min = 0,
  max = Number.MAX_SAFE_INTEGER,
}) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const {fontScale} = useWindowDimensions();
  // While it is being typed, the text may be empty or below `min`.
  const [partialText, setPartialText] = useState(null);
  const text = partialText ?? String(value);
  const width =
    Math.max(text.length, MIN_DIGIT_COUNT) * DIGIT_WIDTH * fontScale;

  function changeValue(nextValue) {
    setPartialText(null);
    onChange(Math.min(nextValue, max));
  }

  function changeText(nextText) {
    if (!DIGITS_ONLY.test(nextText)) {
      return;
    }
    if (nextText === '' || Number(nextText) < min) {
      setPartialText(nextText);
    } else {
      changeValue(Number(nextText));
    }
  }

  return (
    <View style={styles.stepper}>
      <IconButton
        icon="minus"
        color="link"
        label={t('form.decrease', {label})}
        isDisabled={value <= min}
        onPress={() => changeValue(value - 1)}
      />
      <View style={[styles.inputFrame, {width}]}>
        <BaseInput
          aria-label={label}
          inputMode="numeric"
          selectTextOnFocus
          value={text}
          onChangeText={changeText}
          onBlur={() => setPartialText(null)}
          style={styles.input}
        />
      </View>
      <IconButton
        icon="plus"
        color="link"
        label={t('form.increase', {label})}
        isDisabled={value >= max}
        onPress={() => changeValue(value + 1)}
      />
    </View>
  );
}

const createStyles = ({colors, radii, sizes, typography}) =>
  StyleSheet.create({
    stepper: {
      flexDirection: 'row',
      alignItems: 'center',
      borderWidth: 1,
      borderColor: colors.divider,
      borderRadius: radii.control,
    },
    inputFrame: {flexDirection: 'row', minWidth: sizes.touchTarget},
    input: {
      minHeight: sizes.touchTarget,
      padding: 0,
      fontFamily: typography.label.fontFamily,
      fontSize: typography.label.fontSize,
      textAlign: 'center',
    },
  });
