import {useFormikContext} from 'formik';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {sortByName} from '../../domain/sorting';
import {listTimeZones, ISO_WEEKDAYS} from '../../domain/time';
import {formatTimeZone} from '../../domain/timeZoneLabel';
import {useFormatters} from '../../hooks/useFormatters';
import {useAdapters} from '../../providers/ApplicationProvider';
import {ChipsField} from '../forms/ChipsField';
import {TimeField} from '../forms/dateFields';
import {SheetSelectField} from '../forms/SheetSelectField';
import {Row} from '../layout/Row';

/** `firstTimeZone` heads the list; it may be an alias that listTimeZones omits. */
function createTimeZoneOptions(firstTimeZone, timeMs) {
  const [firstZone, ...otherZones] = [
    ...new Set([firstTimeZone, ...listTimeZones()]),
  ].map(id => ({id, name: formatTimeZone(id, timeMs)}));
  return [firstZone, ...sortByName(otherZones)].map(({id, name}) => ({
    value: id,
    label: name,
  }));
}

function TimeZoneField() {
  const {t} = useTranslation('company');
  const {clock} = useAdapters();
  const initialTimeZone = useFormikContext().initialValues.timeZone;
  const options = useMemo(
    () => createTimeZoneOptions(initialTimeZone, clock.getTime()),
    [initialTimeZone, clock],
  );

  return (
    <SheetSelectField
      name="timeZone"
      label={t('fields.timeZone')}
      options={options}
    />
  );
}

/** The form fields of `workScheduleSchema`. */
export function ScheduleFields() {
  const {t} = useTranslation('company');
  const {formatWeekday} = useFormatters();
  const {workStart, workEnd} = useFormikContext().values;
  const weekdayOptions = ISO_WEEKDAYS.map(weekday => ({
    value: weekday,
    label: formatWeekday(weekday, 'short'),
  }));

  return (
    <>
      <Row gap="md" align="flex-start">
        <View style={styles.timeField}>
          <TimeField name="workStart" label={t('fields.workStart')} />
        </View>
        <View style={styles.timeField}>
          <TimeField
            name="workEnd"
            label={t('fields.workEnd')}
            hint={workEnd < workStart ? t('hints.nextDay') : undefined}
          />
        </View>
      </Row>
      <ChipsField
        name="workingDays"
        label={t('fields.workingDays')}
        options={weekdayOptions}
        isMultiple
      />
      <TimeZoneField />
    </>
  );
}

const styles = StyleSheet.create({timeField: {flex: 1}});
