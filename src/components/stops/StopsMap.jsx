import {weakMapMemoize} from '@reduxjs/toolkit';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {hasPin} from '../../domain/client';
import {useAppTheme} from '../../hooks/useAppTheme';
import {useBoundingCorners} from '../../hooks/useBoundingCorners';
import {selectRecordsById} from '../../store/selectors/records';
import {MapCard} from '../maps/MapCard';
import {MapSurface} from '../maps/MapSurface';

const MARKER_SIZE = 28;
const EDGE_PADDING = {top: 28, right: 28, bottom: 28, left: 28};
const EMPTY_LIST = [];

// Marking one stop recreates the markers of up to 200, and `t` is their main cost.
const getStopLabel = weakMapMemoize((t, number, name) =>
  t('numberedStop', {number, name}),
);

function useStopMarkers(stops) {
  const {t} = useTranslation('stops');
  const {tones} = useAppTheme();
  const clientsById = useSelector(state => selectRecordsById(state, 'client'));
  return useMemo(
    () =>
      stops
        .map(({clientId, tone}, index) => ({
          client: clientsById[clientId],
          number: index + 1,
          tone,
        }))
        .filter(({client}) => client && hasPin(client))
        .map(({client: {lat, lng, name}, number, tone}) => ({
          id: String(number),
          label: String(number),
          lat,
          lng,
          color: tones[tone].fill,
          size: MARKER_SIZE,
          accessibilityLabel: getStopLabel(t, number, name),
        })),
    [stops, clientsById, tones, t],
  );
}

/**
 * Numbered stops, with the `track` that was travelled. Without a track, a dashed
 * line joins them in order. Renders nothing when there is nothing to draw.
 *
 * @param {object} props
 * @param {Array<{clientId: string, tone: string}>} props.stops Must be memoized.
 * @param {import('../../native/adapterTypes').MapPolyline[]} [props.track]
 * @param {import('../../native/adapterTypes').MapMarker} [props.positionMarker]
 * @param {(stopNumber: number) => void} [props.onStopPress]
 */
export function StopsMap({
  stops,
  track = EMPTY_LIST,
  positionMarker,
  isFullScreen = false,
  onStopPress,
}) {
  const {colors} = useAppTheme();
  const markers = useStopMarkers(stops);
  const positionMarkers = positionMarker
    ? [{...positionMarker, zIndex: 1}]
    : EMPTY_LIST;
  const coordinates = [
    ...markers,
    ...positionMarkers,
    ...track.flatMap(polyline => polyline.coordinates),
  ];
  const fitCoordinates = useBoundingCorners(coordinates);
  const plannedLine = {
    id: 'planned',
    coordinates: markers,
    color: colors.textSecondary,
    isDashed: true,
  };
  const MapFrame = isFullScreen ? MapSurface : MapCard;

  return (
    coordinates.length > 0 && (
      <MapFrame
        isClustered
        markers={markers}
        unclusteredMarkers={positionMarkers}
        polylines={
          track.length === 0 && markers.length > 1 ? [plannedLine] : track
        }
        fitCoordinates={fitCoordinates}
        edgePadding={EDGE_PADDING}
        onMarkerPress={id =>
          id !== positionMarker?.id && onStopPress?.(Number(id))
        }
      />
    )
  );
}
