import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {ListRow} from '../../components';
import {STOP_STATE_STYLES} from '../../components/dispatches/dispatchStyles';
import {ROUTES} from '../../constants/routes';
import {getLastMarkedAt} from '../../domain/dispatches';
import {useFormatters} from '../../hooks/useFormatters';
import {useIsSupervisor} from '../../hooks/useIsSupervisor';
import {useOwnerName} from '../../hooks/useOwnerName';
import {usePagedRecords} from '../../hooks/usePagedRecords';
import {
  selectClientStops,
  selectIsStopPending,
} from '../../store/selectors/dispatch';
import {RecentRecords} from './RecentRecords';

function ClientStopRow({stop}) {
  const {t} = useTranslation('dispatches');
  const {formatDateTime, formatRelativeDate} = useFormatters();
  const navigation = useNavigation();
  const {id: dispatchId, assigneeId, date} = stop.dispatch;
  const assigneeName = useOwnerName({userId: assigneeId});
  const isPending = useSelector(state =>
    selectIsStopPending(state, dispatchId, stop.seq),
  );
  const markedAt = getLastMarkedAt(stop);
  const details = [
    markedAt ? formatDateTime(markedAt) : formatRelativeDate(date),
    assigneeName,
    stop.skipReason,
  ];

  return (
    <ListRow
      {...STOP_STATE_STYLES[stop.state]}
      title={t(`events.${stop.state}`)}
      subtitle={details.filter(Boolean).join(' · ')}
      isPending={isPending}
      hasChevron
      onPress={() =>
        navigation.navigate(ROUTES.dispatchStop, {dispatchId, seq: stop.seq})
      }
    />
  );
}

/** The client page's dispatch stops. It is absent for a client that has none. */
export function RecentStops({clientId}) {
  const {t} = useTranslation('dispatches');
  const navigation = useNavigation();
  const query = usePagedRecords(
    'dispatch',
    {clientId},
    {skip: !useIsSupervisor()},
  );
  const stops = useSelector(state => selectClientStops(state, clientId));
  return (
    stops.length > 0 && (
      <RecentRecords
        title={t('recentTitle')}
        records={stops}
        query={query}
        renderRow={stop => <ClientStopRow key={stop.id} stop={stop} />}
        onSeeAll={() => navigation.navigate(ROUTES.dispatches, {clientId})}
      />
    )
  );
}
