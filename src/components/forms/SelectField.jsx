import {Picker} from '@react-native-picker/picker';
import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet, View} from 'react-native';
import {useFormField} from '../../hooks/useFormField';
import {useSheet} from '../../hooks/useSheet';
import {useStyles} from '../../hooks/useStyles';
import {Button} from '../buttons/Button';
import {FieldFrame} from '../inputs/FieldFrame';
import {SelectBox} from '../inputs/SelectBox';
import {BottomSheet} from '../sheets/BottomSheet';

/** On iOS the picker is an inline wheel, so it opens in a sheet. */
function WheelPicker({label, text, error, ...pickerProps}) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const sheet = useSheet();
  return (
    <View>
      <SelectBox label={label} text={text} error={error} onPress={sheet.open} />
      <BottomSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={label}
        footer={<Button label={t('actions.done')} onPress={sheet.close} />}>
        <Picker itemStyle={styles.wheelItem} {...pickerProps} />
      </BottomSheet>
    </View>
  );
}

/** On Android the picker opens its own dialog but can't be styled, so it lies invisibly over the box. */
function DialogPicker({label, text, error, ...pickerProps}) {
  const styles = useStyles(createStyles);
  return (
    <View>
      <View aria-hidden>
        <SelectBox text={text} error={error} />
      </View>
      <Picker
        accessibilityLabel={label}
        prompt={label}
        style={styles.overlay}
        {...pickerProps}
      />
    </View>
  );
}

/** Picks from a few `options`. The initial value must be one of their string values. */
export function SelectField({name, label, options, ...frameProps}) {
  const {value, error, setValue} = useFormField(name);
  const PlatformPicker = Platform.OS === 'ios' ? WheelPicker : DialogPicker;
  return (
    <FieldFrame label={label} error={error} {...frameProps}>
      <PlatformPicker
        label={label}
        text={options.find(option => option.value === value)?.label}
        error={error}
        selectedValue={value}
        onValueChange={selectedValue => setValue(selectedValue)}>
        {options.map(option => (
          <Picker.Item
            key={option.value}
            label={option.label}
            value={option.value}
          />
        ))}
      </PlatformPicker>
    </FieldFrame>
  );
}

const createStyles = ({colors, typography}) =>
  StyleSheet.create({
    wheelItem: {color: colors.text, fontFamily: typography.input.fontFamily},
    // TalkBack skips a view whose opacity is 0.
    overlay: {
      position: 'absolute',
      width: '100%',
      height: '100%',
      opacity: 0.002,
    },
  });
