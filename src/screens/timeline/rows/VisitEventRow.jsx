import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {useVisitFlagChips} from '../../../components/visits/useVisitFlagChips';
import {VisitExplanation} from '../../../components/visits/VisitExplanation';
import {ROUTES} from '../../../constants/routes';
import {MINUTE_MS} from '../../../domain/time';
import {getVisitDurationMs, isVisitOpen} from '../../../domain/visit';
import {useClockValue} from '../../../hooks/useClockValue';
import {useFormatters} from '../../../hooks/useFormatters';
import {useRecord} from '../../../hooks/useRecord';
import {RecordRow} from './RecordRow';

export function VisitEventRow(props) {
  const {record: visit, visitNumber} = props.row;
  const {t} = useTranslation('timeline');
  const {formatDistance, formatDuration, formatTime} = useFormatters();
  const client = useRecord('client', visit.clientId);
  const flagChips = useVisitFlagChips(visit);
  const durationMs = useClockValue(
    useCallback(timeMs => getVisitDurationMs(visit, timeMs), [visit]),
    MINUTE_MS,
  );
  const hasCheckOut = !isVisitOpen(visit) && !visit.autoClosed;

  return (
    <RecordRow
      {...props}
      disc={{text: String(visitNumber), tone: 'info'}}
      title={client?.name}
      subtitle={[
        durationMs !== null && formatDuration(durationMs),
        visit.outcomeNote,
      ]}
      chips={[
        isVisitOpen(visit) && {tone: 'info', label: t('visits:open')},
        ...flagChips,
        visit.explanation && {
          tone: 'accent',
          icon: 'comment-text-outline',
          label: t('explanation.mark'),
        },
      ]}
      photo={{photoId: visit.checkInSelfieId, kind: 'selfie'}}
      details={[
        visit.distanceM !== null &&
          t('rows.visit.distance', {
            distance: formatDistance(visit.distanceM),
            accuracy: formatDistance(visit.accuracyM),
          }),
        hasCheckOut &&
          t('rows.visit.checkedOut', {time: formatTime(visit.checkOutAt)}),
        visit.note,
      ]}
      routeName={ROUTES.visitDetail}
      routeParams={{visitId: visit.id}}>
      <VisitExplanation visit={visit} />
    </RecordRow>
  );
}
