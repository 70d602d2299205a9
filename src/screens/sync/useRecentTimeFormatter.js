import {useSelector} from 'react-redux';
import {getLocalDate} from '../../domain/time';
import {useFormatters} from '../../hooks/useFormatters';
import {useToday} from '../../hooks/useToday';
import {selectTimeZone} from '../../store/selectors/session';

/** Formats an instant as a time, with its date unless that is today. */
export function useRecentTimeFormatter() {
  const {formatDateTime, formatTime} = useFormatters();
  const timeZone = useSelector(selectTimeZone);
  const today = useToday();

  return instant =>
    getLocalDate(instant, timeZone) === today
      ? formatTime(instant)
      : formatDateTime(instant);
}
