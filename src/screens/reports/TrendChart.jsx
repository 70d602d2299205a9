import {
  BarChart,
  MAX_LABELLED_BAR_COUNT,
} from '../../components/charts/BarChart';
import {sumByMonth} from '../../domain/reports';
import {getIsoWeekday, getMonth} from '../../domain/time';
import {useFormatters} from '../../hooks/useFormatters';
import {useToday} from '../../hooks/useToday';

const MAX_DAILY_BAR_COUNT = 62;

/** Charts `metric` by day, or by month over a long period. A single day has no chart. */
export function TrendChart({days, metric, formatValue}) {
  const {
    formatCompactNumber,
    formatDate,
    formatLongDate,
    formatMonth,
    formatShortMonth,
    formatWeekday,
  } = useFormatters();
  const today = useToday();
  const points = days.map(day => ({date: day.date, value: day[metric]}));
  if (points.length === 1 || points.every(({value}) => value === 0)) {
    return null;
  }

  const createDayBar = ({date, value}) => ({
    value,
    label:
      points.length > MAX_LABELLED_BAR_COUNT
        ? formatDate(date)
        : formatWeekday(getIsoWeekday(date)),
    description: `${formatLongDate(date)}: ${formatValue(value)}`,
    isHighlighted: date === today,
  });
  const createMonthBar = ({month, value}) => ({
    value,
    label: formatShortMonth(month),
    description: `${formatMonth(month)}: ${formatValue(value)}`,
    isHighlighted: month === getMonth(today),
  });
  const bars =
    points.length > MAX_DAILY_BAR_COUNT
      ? sumByMonth(points).map(createMonthBar)
      : points.map(createDayBar);

  return <BarChart bars={bars} formatValue={formatCompactNumber} />;
}
