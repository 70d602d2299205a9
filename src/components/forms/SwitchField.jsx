import {Pressable, StyleSheet, View} from 'react-native';
import {Switch} from 'react-native-paper';
import {useAppTheme} from '../../hooks/useAppTheme';
import {useFormField} from '../../hooks/useFormField';
import {sizes, spacing} from '../../theme/metrics';
import {FieldFrame} from '../inputs/FieldFrame';

/** The whole row is the control, because a switch is smaller than a touch target. */
export function SwitchField({name, label, hint}) {
  const {colors, tones} = useAppTheme();
  const {value, error, setValue} = useFormField(name);
  return (
    <Pressable
      role="switch"
      aria-checked={value}
      onPress={() => setValue(!value)}
      style={styles.row}>
      <FieldFrame label={label} hint={hint} error={error} style={styles.text} />
      <View aria-hidden style={styles.indicator}>
        <Switch
          color={colors.link}
          trackColor={{false: colors.outline, true: tones.info.chart}}
          value={value}
        />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    minHeight: sizes.touchTarget,
  },
  text: {flex: 1},
  indicator: {pointerEvents: 'none'},
});
