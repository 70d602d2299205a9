import {BarChart, MAX_LABELLED_BARS} from '../../components/charts/BarChart';
import {sumByMonth} from '../../domain/reports';
import {getIsoWeekday, getMonth} from '../../domain/time';
import {useFormatters} from '../../hooks/useFormatters';
import {useToday} from '../../hooks/useToday';

const MAX_DAILY_BARS = 62;

/** Charts `metric` by day, or by month over a long period. A single day has no chart. */
export function TrendChart({days, metric, formatValue}) {
  const format = useFormatters();
  const today = useToday();
  const points = days.map(day => ({date: day.date, value: day[metric]}));
  if (points.length === 1 || points.every(({value}) => value === 0)) {
    return null;
  }

  const createDayBar = ({date, value}) => ({
    value,
    label:
      points.length > MAX_LABELLED_BARS
        ? format.formatDate(date)
        : format.formatWeekday(getIsoWeekday(date)),
    description: `${format.formatLongDate(date)}: ${formatValue(value)}`,
    isHighlighted: date === today,
  });
  const createMonthBar = ({month, value}) => ({
    value,
    label: format.formatShortMonth(month),
    description: `${format.formatMonth(month)}: ${formatValue(value)}`,
    isHighlighted: month === getMonth(today),
  });
  const bars =
    points.length > MAX_DAILY_BARS
      ? sumByMonth(points).map(createMonthBar)
      : points.map(createDayBar);

  return <BarChart bars={bars} formatValue={format.formatCompactNumber} />;
}
