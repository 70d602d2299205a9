import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {ListCard, ListRow, NotFoundScreen, Screen} from '../../components';
import {ClientLinkRow} from '../../components/clients/ClientLinkRow';
import {DISPATCH_STATUS_STYLES} from '../../components/dispatches/dispatchStyles';
import {RecordPlaceholder} from '../../components/feedback/RecordPlaceholder';
import {ROUTES} from '../../constants/routes';
import {
  canMarkStops,
  canReopenStop,
  isStopClosed,
} from '../../domain/dispatches';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {useFormatters} from '../../hooks/useFormatters';
import {useOwnerName} from '../../hooks/useOwnerName';
import {useRecordQuery} from '../../hooks/useRecordQuery';
import {
  selectCurrentSchedule,
  selectUserId,
} from '../../store/selectors/session';
import {StopActions} from './StopActions';
import {StopHistory} from './StopHistory';
import {StopPosition} from './StopPosition';

export function StopScreen({navigation, route}) {
  const {dispatchId, seq} = route.params;
  const {t} = useTranslation('dispatches');
  const {formatRelativeDate} = useFormatters();
  const userId = useSelector(selectUserId);
  const schedule = useSelector(selectCurrentSchedule);
  const timeMs = useCurrentTime();
  const query = useRecordQuery('dispatch', dispatchId);
  const dispatch = query.record;
  const stop = dispatch?.stops[Number(seq) - 1];
  const assigneeName = useOwnerName({userId: dispatch?.assigneeId});

  if (!dispatch) {
    return <RecordPlaceholder title={t('detail.title')} query={query} />;
  }
  if (!stop) {
    return <NotFoundScreen title={t('detail.title')} />;
  }

  const hasActions =
    canMarkStops(dispatch, userId) &&
    (!isStopClosed(stop) || canReopenStop(stop, schedule, timeMs));
  const dispatchDetails = [
    assigneeName,
    formatRelativeDate(dispatch.date),
    t(`statuses.${dispatch.status}`),
  ];

  return (
    <Screen
      title={t('stop.title', {
        number: stop.seq,
        totalCount: dispatch.stops.length,
      })}
      footer={
        hasActions && <StopActions dispatchId={dispatchId} stop={stop} />
      }>
      <ListCard>
        <ClientLinkRow clientId={stop.clientId} />
        <ListRow
          {...DISPATCH_STATUS_STYLES[dispatch.status]}
          title={t('detail.title')}
          subtitle={dispatchDetails.filter(Boolean).join(' · ')}
          hasChevron
          onPress={() => navigation.popTo(ROUTES.dispatchDetail, {dispatchId})}
        />
      </ListCard>
      <StopHistory dispatchId={dispatchId} stop={stop} />
      <StopPosition stop={stop} />
    </Screen>
  );
}
