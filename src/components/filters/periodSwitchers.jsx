import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {addDays, addMonths} from '../../domain/time';
import {useFormatters} from '../../hooks/useFormatters';
import {useSheet} from '../../hooks/useSheet';
import {radii, sizes, spacing} from '../../theme/metrics';
import {IconButton} from '../buttons/IconButton';
import {Touchable} from '../buttons/Touchable';
import {Row} from '../layout/Row';
import {DateSheet} from '../sheets/DateSheet';
import {AppText} from '../text/AppText';
import {Icon} from '../text/Icon';

function PeriodSwitcher({
  label,
  previousLabel,
  nextLabel,
  isLast,
  onStep,
  onPress,
}) {
  return (
    <Row gap="xs" style={styles.switcher}>
      <IconButton
        icon="chevron-left"
        label={previousLabel}
        onPress={() => onStep(-1)}
      />
      <Touchable
        onPress={onPress}
        accessibilityLabel={label}
        style={styles.period}>
        {onPress && (
          <Icon name="calendar-blank-outline" size={18} color="link" />
        )}
        <View aria-live="polite" style={styles.label}>
          <AppText variant="section" align="center">
            {label}
          </AppText>
        </View>
      </Touchable>
      <IconButton
        icon="chevron-right"
        label={nextLabel}
        isDisabled={isLast}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}

/** Steps through dates; pressing the date opens the picker. */
export function DateSwitcher({date, onChange, maximum}) {
  const {t} = useTranslation();
  const {formatRelativeDate} = useFormatters();
  const sheet = useSheet();
  return (
    <>
      <PeriodSwitcher
        label={formatRelativeDate(date)}
        previousLabel={t('dates.previousDay')}
        nextLabel={t('dates.nextDay')}
        isLast={date >= maximum}
        onStep={dayCount => onChange(addDays(date, dayCount))}
        onPress={sheet.open}
      />
      <DateSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('form.chooseDate')}
        value={date}
        maximum={maximum}
        onSelect={onChange}
      />
    </>
  );
}

export function MonthSwitcher({month, onChange, maximum}) {
  const {t} = useTranslation();
  const {formatMonth} = useFormatters();
  return (
    <PeriodSwitcher
      label={formatMonth(month)}
      previousLabel={t('dates.previousMonth')}
      nextLabel={t('dates.nextMonth')}
      isLast={month >= maximum}
      onStep={monthCount => onChange(addMonths(month, monthCount))}
    />
  );
}

const styles = StyleSheet.create({
  switcher: {marginHorizontal: -spacing.sm, marginVertical: -spacing.xs},
  period: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    borderRadius: radii.control,
  },
  label: {flexShrink: 1},
});
