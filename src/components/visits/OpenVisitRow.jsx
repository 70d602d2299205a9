import {useTranslation} from 'react-i18next';
import {getVisitDurationMs} from '../../domain/visit';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {useFormatters} from '../../hooks/useFormatters';
import {VisitRow} from './VisitRow';

/** A VisitRow with the time since check-in. */
export function OpenVisitRow({visit, ...rowProps}) {
  const {t} = useTranslation('visits');
  const {formatDuration, formatTime} = useFormatters();
  const timeMs = useCurrentTime();
  const subtitle = t('openSince', {
    time: formatTime(visit.checkInAt),
    duration: formatDuration(getVisitDurationMs(visit, timeMs)),
  });
  return <VisitRow visit={visit} subtitle={subtitle} {...rowProps} />;
}
