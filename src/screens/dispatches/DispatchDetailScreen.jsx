import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {RecordList, Screen, SectionHeader} from '../../components';
import {RecordPlaceholder} from '../../components/feedback/RecordPlaceholder';
import {ROUTES} from '../../constants/routes';
import {
  canMarkStops,
  findNextStop,
  isDispatchOpen,
} from '../../domain/dispatches';
import {isSupervisorOf} from '../../domain/supervision';
import {useRecordQuery} from '../../hooks/useRecordQuery';
import {useSyncRefresh} from '../../hooks/useSyncRefresh';
import {useWorkDate} from '../../hooks/useWorkDate';
import {useAdapters} from '../../providers/ApplicationProvider';
import {selectHasPinnedStop} from '../../store/selectors/dispatch';
import {selectCurrentUser} from '../../store/selectors/session';
import {DispatchMap} from './DispatchMap';
import {DispatchNotices} from './DispatchNotices';
import {DispatchSummaryCard} from './DispatchSummaryCard';
import {NextStopCard} from './NextStopCard';
import {StopRow} from './StopRow';
import {SupervisorAction} from './SupervisorAction';

const ROW_COUNT_UNDER_HEADER = 4;

const getStopKey = stop => String(stop.seq);

export function DispatchDetailScreen({navigation, route}) {
  const {dispatchId} = route.params;
  const {t} = useTranslation('dispatches');
  const {MapView} = useAdapters();
  const {refresh} = useSyncRefresh();
  const user = useSelector(selectCurrentUser);
  const workDate = useWorkDate();
  const query = useRecordQuery('dispatch', dispatchId);
  const dispatch = query.record;
  const hasPinnedStop = useSelector(
    state => dispatch && selectHasPinnedStop(state, dispatch),
  );
  const nextStop = dispatch && findNextStop(dispatch);
  const nextSeq = nextStop?.seq;
  const renderStop = useCallback(
    stop => (
      <StopRow
        dispatchId={dispatchId}
        {...stop}
        isNext={stop.seq === nextSeq}
      />
    ),
    [dispatchId, nextSeq],
  );

  if (!dispatch) {
    return <RecordPlaceholder title={t('detail.title')} query={query} />;
  }

  // A later date's stops can still be marked, but only from their own screens.
  const showsNextStop =
    nextStop && canMarkStops(dispatch, user.id) && dispatch.date <= workDate;
  const mapAction = MapView &&
    hasPinnedStop && {
      label: t('detail.openMap'),
      onPress: () => navigation.navigate(ROUTES.dispatchMap, {dispatchId}),
    };

  return (
    <Screen
      title={t('detail.title')}
      layout="fill"
      headerAction={
        isSupervisorOf({userId: dispatch.assigneeId}, user) && (
          <SupervisorAction
            dispatchId={dispatchId}
            isOpen={isDispatchOpen(dispatch)}
          />
        )
      }>
      <RecordList
        records={dispatch.stops}
        getKey={getStopKey}
        renderRow={renderStop}
        initialNumToRender={ROW_COUNT_UNDER_HEADER}
        onRefresh={refresh}
        header={
          <>
            {showsNextStop ? (
              <NextStopCard dispatch={dispatch} stop={nextStop} />
            ) : (
              <DispatchSummaryCard dispatch={dispatch} />
            )}
            <DispatchNotices dispatch={dispatch} />
            <DispatchMap dispatch={dispatch} />
            <SectionHeader title={t('stops:title')} action={mapAction} />
          </>
        }
      />
    </Screen>
  );
}
