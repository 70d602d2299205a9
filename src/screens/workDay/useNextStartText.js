import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {getLocalDate} from '../../domain/time';
import {useFormatters} from '../../hooks/useFormatters';
import {useToday} from '../../hooks/useToday';
import {selectTimeZone} from '../../store/selectors/session';

/** Says when the next work window opens, which is always today or tomorrow. */
export function useNextStartText({earliestStartMs}) {
  const {t} = useTranslation('workDay');
  const {formatTime} = useFormatters();
  const timeZone = useSelector(selectTimeZone);
  const isToday = useToday() === getLocalDate(earliestStartMs, timeZone);
  return t(isToday ? 'card.nextStartToday' : 'card.nextStartTomorrow', {
    time: formatTime(earliestStartMs),
  });
}
