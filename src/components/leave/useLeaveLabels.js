import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {countLeaveDays} from '../../domain/leave';
import {countWorkingDays} from '../../domain/workCalendar';
import {useFormatters} from '../../hooks/useFormatters';
import {selectWorkCalendar} from '../../store/selectors/workCalendar';

/** Returns texts such as `{dates: '19–22 March', summary: 'Casual · 4 days (2 working)'}`. */
export function useLeaveLabels(request) {
  const {t} = useTranslation('leave');
  const {formatDateRange} = useFormatters();
  const calendar = useSelector(selectWorkCalendar);
  const dayCount = countLeaveDays(request);
  const workingDayCount = countWorkingDays(calendar, request);
  const days = t('dayCount', {count: dayCount});
  const length =
    workingDayCount === dayCount
      ? days
      : t('dayCountWithWorkingDays', {days, count: workingDayCount});

  return {
    dates: formatDateRange(request.fromDate, request.toDate),
    summary: `${t(`types.${request.type}`)} · ${length}`,
  };
}
