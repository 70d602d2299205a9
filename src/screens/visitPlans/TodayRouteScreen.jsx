import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {EmptyState, LinkButton, RecordList, Screen} from '../../components';
import {ROUTES} from '../../constants/routes';
import {useSampledPosition} from '../../hooks/useSampledPosition';
import {useSyncRefresh} from '../../hooks/useSyncRefresh';
import {useTodayRoute} from '../../hooks/useTodayRoute';
import {selectUserId} from '../../store/selectors/session';
import {RemainingStopRow, VisitedStopRow} from './routeRows';
import {TodayRouteHeader} from './TodayRouteHeader';

/** The stops are numbered in the order of the day, but those that remain are listed first. */
function listStops({visitedIds, remainingIds, visits}) {
  const stops = [...visitedIds, ...remainingIds].map((clientId, index) => ({
    id: clientId,
    number: index + 1,
    visit: visits.find(visit => visit.clientId === clientId),
  }));
  return [
    ...stops.slice(visitedIds.length),
    ...stops.slice(0, visitedIds.length),
  ];
}

export function TodayRouteScreen({navigation}) {
  const {t} = useTranslation('visitPlans');
  const {refresh} = useSyncRefresh();
  const userId = useSelector(selectUserId);
  const position = useSampledPosition();
  const route = useTodayRoute();
  const {visitedIds, remainingIds, visits} = route;
  const stops = useMemo(
    () => listStops({visitedIds, remainingIds, visits}),
    [visitedIds, remainingIds, visits],
  );
  const remainingTitle = t(route.hasDayEnded ? 'missed' : 'remaining');

  const renderStop = ({id, number, visit}) =>
    visit ? (
      <VisitedStopRow visit={visit} number={number} />
    ) : (
      <RemainingStopRow
        clientId={id}
        number={number}
        position={position}
        isOnDuty={route.isOnDuty}
      />
    );

  return (
    <Screen
      title={t('route.title')}
      layout="fill"
      headerAction={
        <LinkButton
          label={t('route.week')}
          onPress={() => navigation.navigate(ROUTES.visitPlan, {userId})}
        />
      }>
      <RecordList
        records={stops}
        renderRow={renderStop}
        getGroupTitle={stop =>
          stop.visit ? t('route.visitedTitle') : remainingTitle
        }
        header={
          stops.length > 0 && (
            <TodayRouteHeader route={route} position={position} />
          )
        }
        onRefresh={refresh}
        emptyState={
          <EmptyState
            icon="map-marker-path"
            badgeIcon="calendar-blank"
            title={t('route.emptyTitle')}
            message={t('route.emptyMessage')}
            action={{
              label: t('visits:checkIn.title'),
              onPress: () => navigation.navigate(ROUTES.checkIn),
            }}
          />
        }
      />
    </Screen>
  );
}
