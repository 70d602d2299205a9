import {useTranslation} from 'react-i18next';
import {DateSheet, MonthSwitcher, UnderlineTabs} from '../../components';
import {ChipScroller} from '../../components/filters/ChipScroller';
import {ChoiceChip} from '../../components/filters/ChoiceChip';
import {
  PERIOD_TYPES,
  setRangeEnd,
  setRangeStart,
} from '../../domain/reportPeriod';
import {getMonth} from '../../domain/time';
import {useFormatters} from '../../hooks/useFormatters';
import {useSheet} from '../../hooks/useSheet';
import {useToday} from '../../hooks/useToday';

export function PeriodPicker({selection, onChange}) {
  const {t} = useTranslation('reports');
  const today = useToday();
  const {type, month, range} = selection;
  const updateSelection = changes => onChange({...selection, ...changes});

  return (
    <>
      <UnderlineTabs
        options={PERIOD_TYPES.map(value => ({
          value,
          label: t(`periods.${value}`),
        }))}
        value={type}
        onChange={value => updateSelection({type: value})}
      />
      {type === 'month' && (
        <MonthSwitcher
          month={month}
          maximum={getMonth(today)}
          onChange={value => updateSelection({month: value})}
        />
      )}
      {type === 'custom' && (
        <ChipScroller>
          <DateChip
            name="from"
            date={range.from}
            onSelect={date =>
              updateSelection({range: setRangeStart(range, date)})
            }
          />
          <DateChip
            name="to"
            date={range.to}
            onSelect={date =>
              updateSelection({range: setRangeEnd(range, date)})
            }
          />
        </ChipScroller>
      )}
    </>
  );
}

function DateChip({name, date, onSelect}) {
  const {t} = useTranslation('reports');
  const {formatDate} = useFormatters();
  const today = useToday();
  const sheet = useSheet();
  return (
    <>
      <ChoiceChip
        role="button"
        hasMenu
        label={t(`range.${name}.label`, {date: formatDate(date)})}
        onPress={sheet.open}
      />
      <DateSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t(`range.${name}.title`)}
        value={date}
        maximum={today}
        onSelect={onSelect}
      />
    </>
  );
}
