import {useState} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {spacing} from '../../theme/metrics';
import {AppText} from '../text/AppText';
import {BaseInput} from './BaseInput';
import {FieldFrame} from './FieldFrame';
import {InputBox} from './InputBox';

const MULTILINE_HEIGHT = 76;

/** A labelled text input. Also accepts the props of TextInput. */
export function TextBox({
  label,
  hint,
  error,
  isOptional,
  isMultiline = false,
  isReadOnly = false,
  unit,
  onBlur,
  style,
  ...inputProps
}) {
  const [isFocused, setIsFocused] = useState(false);
  const {fontScale} = useWindowDimensions();

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <FieldFrame
      label={label}
      hint={hint}
      error={error}
      isOptional={isOptional}
      isFocused={isFocused}
      style={style}>
      <InputBox
        isFocused={isFocused}
        isInvalid={Boolean(error)}
        isReadOnly={isReadOnly}>
        <BaseInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          multiline={isMultiline}
          readOnly={isReadOnly}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={
            isMultiline && [
              styles.multiline,
              {minHeight: MULTILINE_HEIGHT * fontScale},
            ]
          }
          {...inputProps}
        />
        {Boolean(unit) && (
          <AppText variant="label" color="textSecondary" style={styles.unit}>
            {unit}
          </AppText>
        )}
      </InputBox>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  multiline: {maxHeight: 160, textAlignVertical: 'top'},
  unit: {paddingRight: spacing.lg},
});
