import {useTranslation} from 'react-i18next';
import {SummaryCard} from '../../components';
import {getVisitDurationMs} from '../../domain/visit';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {useFormatters} from '../../hooks/useFormatters';

const NO_VALUE = '–';

export function VisitFigures({visit}) {
  const {t} = useTranslation('visits');
  const {formatDuration, formatTime} = useFormatters();
  const durationMs = getVisitDurationMs(visit, useCurrentTime());
  const items = [
    {label: t('detail.checkedIn'), value: formatTime(visit.checkInAt)},
    {
      label: t(visit.autoClosed ? 'detail.closed' : 'detail.checkedOut'),
      value: visit.checkOutAt ? formatTime(visit.checkOutAt) : NO_VALUE,
    },
    {
      label: t('detail.duration'),
      value: durationMs === null ? NO_VALUE : formatDuration(durationMs),
    },
  ];
  return <SummaryCard items={items} />;
}
