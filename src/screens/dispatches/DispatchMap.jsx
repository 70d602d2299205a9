import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText} from '../../components';
import {STOP_STATE_STYLES} from '../../components/dispatches/dispatchStyles';
import {StopsMap} from '../../components/stops/StopsMap';
import {
  findNextStop,
  getActualRoute,
  isDispatchOpen,
} from '../../domain/dispatches';
import {getInitials} from '../../domain/initials';
import {useAppTheme} from '../../hooks/useAppTheme';
import {useFormatters} from '../../hooks/useFormatters';
import {useRecord} from '../../hooks/useRecord';
import {useTrackPolylines} from '../../hooks/useTrackPolylines';
import {useWorkDate} from '../../hooks/useWorkDate';
import {useAdapters} from '../../providers/ApplicationProvider';
import {spacing} from '../../theme/metrics';
import {useTimeline} from '../timeline/useTimeline';

function useRouteCaption({query, track, livePoint}) {
  const {t} = useTranslation('dispatches');
  const {formatAge} = useFormatters();
  if (livePoint) {
    return t('map.live', {age: formatAge(livePoint.timeMs)});
  }
  if (track.length > 0) {
    return t('map.route');
  }
  if (query.isLoading) {
    return t('map.loading');
  }
  return t(query.error ? 'map.unavailable' : 'map.noRoute');
}

function TrackedMap({dispatch, ...mapProps}) {
  const {tones} = useAppTheme();
  const assignee = useRecord('user', dispatch.assigneeId);
  const {timeline, query} = useTimeline(dispatch.assigneeId, dispatch.date);
  const points = useMemo(
    () => getActualRoute(dispatch, timeline.points),
    [dispatch, timeline.points],
  );
  const track = useTrackPolylines(points);
  const isLive =
    isDispatchOpen(dispatch) && timeline.workDay?.status === 'onDuty';
  const livePoint = isLive && assignee ? points.at(-1) : undefined;
  const caption = useRouteCaption({query, track, livePoint});

  return (
    <>
      <StopsMap
        {...mapProps}
        track={track}
        positionMarker={
          livePoint && {
            id: assignee.id,
            lat: livePoint.lat,
            lng: livePoint.lng,
            color: tones.accent.fill,
            label: getInitials(assignee.name),
            accessibilityLabel: assignee.name,
          }
        }
      />
      <AppText
        variant="detail"
        color="textSecondary"
        style={mapProps.isFullScreen && styles.paddedCaption}>
        {caption}
      </AppText>
    </>
  );
}

/**
 * The numbered stops and the actual route. Also accepts the props of StopsMap.
 * The assignee sees each request for their track, so none is made needlessly.
 */
export function DispatchMap({dispatch, ...mapProps}) {
  const {MapView} = useAdapters();
  const isDue = dispatch.date <= useWorkDate();
  const stops = useMemo(() => {
    const nextStop = findNextStop(dispatch);
    return dispatch.stops.map(stop => ({
      clientId: stop.clientId,
      tone: stop === nextStop ? 'info' : STOP_STATE_STYLES[stop.state].tone,
    }));
  }, [dispatch]);

  return MapView && isDue ? (
    <TrackedMap dispatch={dispatch} stops={stops} {...mapProps} />
  ) : (
    <StopsMap stops={stops} {...mapProps} />
  );
}

const styles = StyleSheet.create({
  paddedCaption: {paddingHorizontal: spacing.lg, paddingVertical: spacing.md},
});
