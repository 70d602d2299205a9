import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {AppText, Column, ProgressBar} from '../../components';
import {createPositionMarker} from '../../components/clients/mapMarkers';
import {RouteLengthCard} from '../../components/stops/RouteLengthCard';
import {StopsMap} from '../../components/stops/StopsMap';
import {
  calculateClientRouteM,
  optimizeClientOrder,
} from '../../domain/clientOrder';
import {useAppTheme} from '../../hooks/useAppTheme';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useClients} from '../../hooks/useClients';
import {saveRouteOrder} from '../../store/commands/visitPlan';

/** `route` is the result of useTodayRoute. `position` is null off duty. */
export function TodayRouteHeader({route, position}) {
  const {t} = useTranslation('visitPlans');
  const {tones} = useAppTheme();
  const dispatch = useDispatch();
  const {date, visitedIds, remainingIds, visitedCount, plannedCount} = route;
  const remainingClients = useClients(remainingIds);
  const {run: saveOrder} = useAsyncAction(order =>
    dispatch(saveRouteOrder(order)),
  );
  const mapStops = useMemo(
    () => [
      ...visitedIds.map(clientId => ({clientId, tone: 'success'})),
      ...remainingIds.map(clientId => ({clientId, tone: 'info'})),
    ],
    [visitedIds, remainingIds],
  );
  const progressText = t('route.progress', {visitedCount, count: plannedCount});

  function optimizeOrder() {
    const {clientIds, savedM} = optimizeClientOrder(remainingClients, position);
    saveOrder({date, clientIds, savedM: savedM + (route.savedM ?? 0)});
  }

  return (
    <>
      <Column gap="sm">
        <AppText variant="label">{progressText}</AppText>
        <ProgressBar
          progress={visitedCount / plannedCount}
          label={progressText}
        />
      </Column>
      <StopsMap
        stops={mapStops}
        positionMarker={
          position &&
          createPositionMarker(
            position,
            tones.accent.fill,
            t('visits:checkIn.position'),
          )
        }
      />
      {remainingClients.length > 1 && !route.hasDayEnded && (
        <RouteLengthCard
          distanceM={calculateClientRouteM(remainingClients, position)}
          savedM={route.savedM}
          onOptimize={optimizeOrder}
          undoAction={{
            label: t('route.restoreOrder'),
            onPress: () => saveOrder(null),
          }}
        />
      )}
    </>
  );
}
