import {useState} from 'react';
import {PERIOD_TYPES, resolvePeriod} from '../../domain/reportPeriod';
import {addDays, getMonth, isDate} from '../../domain/time';
import {useToday} from '../../hooks/useToday';

const DEFAULT_RANGE_DAYS = 30;

/** Route parameters come from deep links too, so invalid ones are ignored. */
function createSelection({period, from, to}, today) {
  const range =
    isDate(from) && isDate(to) && from <= to && to <= today
      ? {from, to}
      : {from: addDays(today, 1 - DEFAULT_RANGE_DAYS), to: today};
  return {
    type: PERIOD_TYPES.includes(period) ? period : 'week',
    month: getMonth(range.to),
    range,
  };
}

/** `linkParams` opens another report screen on the same period and user. */
export function useReportPeriod(routeParams = {}) {
  const today = useToday();
  const [selection, setSelection] = useState(() =>
    createSelection(routeParams, today),
  );
  const period = {type: selection.type, ...resolvePeriod(selection, today)};
  const {userId} = routeParams;
  const linkParams = {
    period: period.type,
    from: period.from,
    to: period.to,
    ...(userId && {userId}),
  };
  return {period, linkParams, selection, setSelection};
}
