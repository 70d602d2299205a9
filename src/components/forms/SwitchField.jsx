import {StyleSheet} from 'react-native';
import {Switch} from 'react-native-paper';
import {useAppTheme} from '../../hooks/useAppTheme';
import {useFormField} from '../../hooks/useFormField';
import {sizes} from '../../theme/metrics';
import {FieldFrame} from '../inputs/FieldFrame';
import {Row} from '../layout/Row';

export function SwitchField({name, label, hint}) {
  const {colors, tones} = useAppTheme();
  const {value, error, setValue} = useFormField(name);
  return (
    <Row gap="lg" style={styles.row}>
      <FieldFrame label={label} hint={hint} error={error} style={styles.text} />
      <Switch
        aria-label={label}
        color={colors.link}
        trackColor={{false: colors.outline, true: tones.info.chart}}
        value={value}
        onValueChange={setValue}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {minHeight: sizes.touchTarget},
  text: {flex: 1},
});
