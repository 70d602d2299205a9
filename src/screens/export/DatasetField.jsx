import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText, FieldFrame, IconDisc, Row, Touchable} from '../../components';
import {useFormField} from '../../hooks/useFormField';
import {useHasLargeText} from '../../hooks/useHasLargeText';
import {useIsSupervisor} from '../../hooks/useIsSupervisor';
import {useStyles} from '../../hooks/useStyles';

const DATASETS = [
  {name: 'attendance', icon: 'calendar-month-outline', tone: 'accent'},
  {name: 'visits', icon: 'store-marker-outline', tone: 'info'},
  {name: 'orders', icon: 'cart-outline', tone: 'warning'},
  {name: 'payments', icon: 'cash', tone: 'success'},
  {name: 'distance', icon: 'map-marker-distance', tone: 'accent'},
  {
    name: 'clients',
    icon: 'storefront-outline',
    tone: 'info',
    isSupervisorOnly: true,
  },
];

export function DatasetField() {
  const {t} = useTranslation('exports');
  const styles = useStyles(createStyles);
  const hasLargeText = useHasLargeText();
  const isSupervisor = useIsSupervisor();
  const {value, setValue} = useFormField('dataset');
  const datasets = DATASETS.filter(
    dataset => isSupervisor || !dataset.isSupervisorOnly,
  );

  return (
    <FieldFrame
      label={t(isSupervisor ? 'teamRecords' : 'ownRecords')}
      hint={t(`datasets.${value}.description`)}>
      <Row role="radiogroup" align="stretch" isWrapping>
        {datasets.map(({name, icon, tone}) => (
          <Touchable
            key={name}
            role="radio"
            aria-checked={name === value}
            accessibilityLabel={t(`datasets.${name}.title`)}
            onPress={() => setValue(name)}
            style={[
              styles.tile,
              hasLargeText && styles.wideTile,
              name === value && styles.selectedTile,
            ]}>
            <IconDisc icon={icon} tone={tone} />
            <AppText variant="link" color={name === value ? 'link' : 'text'}>
              {t(`datasets.${name}.title`)}
            </AppText>
          </Touchable>
        ))}
      </Row>
    </FieldFrame>
  );
}

const createStyles = ({colors, radii, spacing}) =>
  StyleSheet.create({
    tile: {
      flexGrow: 1,
      flexBasis: '30%',
      alignItems: 'center',
      gap: spacing.xs,
      padding: spacing.sm + 1,
      borderWidth: 1,
      borderColor: colors.divider,
      borderRadius: radii.card,
    },
    wideTile: {flexBasis: '100%', flexDirection: 'row', gap: spacing.md},
    selectedTile: {
      padding: spacing.sm,
      borderWidth: 2,
      borderColor: colors.link,
    },
  });
