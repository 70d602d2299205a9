import {useMemo} from 'react';
import {hasPin} from '../../domain/client';
import {CLIENT_RADIUS_M} from '../../domain/visit';
import {useAppTheme} from '../../hooks/useAppTheme';
import {useStablePosition} from '../../hooks/useStablePosition';
import {MapCard} from '../maps/MapCard';
import {createClientMarker, createPositionMarker} from './mapMarkers';

const METERS_PER_DEGREE = 111_195;
const EDGE_PADDING = {top: 20, right: 24, bottom: 20, left: 24};

function getRadiusCorners({lat, lng}) {
  const latDelta = CLIENT_RADIUS_M / METERS_PER_DEGREE;
  const lngDelta = latDelta / Math.cos((lat * Math.PI) / 180);
  return [
    {lat: lat - latDelta, lng: lng - lngDelta},
    {lat: lat + latDelta, lng: lng + lngDelta},
  ];
}

/**
 * The client's pin in its check-in radius, and a dashed line to `position`.
 * Either can be absent; without both it renders nothing.
 */
export function ClientDistanceMap({
  client,
  position,
  accuracyM,
  positionLabel,
}) {
  const {colors, tones} = useAppTheme();
  const pin = useMemo(
    () =>
      client && hasPin(client)
        ? createClientMarker(client, colors.primary)
        : null,
    [client, colors.primary],
  );
  const fitPosition = useStablePosition(position);
  const fitCoordinates = useMemo(
    () => [pin && getRadiusCorners(pin), fitPosition].filter(Boolean).flat(),
    [pin, fitPosition],
  );
  const positionMarker =
    position &&
    createPositionMarker(position, tones.accent.fill, positionLabel);
  const markers = [pin, positionMarker].filter(Boolean);
  const circles = [
    pin && {...pin, radiusM: CLIENT_RADIUS_M},
    position && accuracyM && {...positionMarker, radiusM: accuracyM},
  ].filter(Boolean);
  const line = {
    id: 'distance',
    coordinates: markers,
    color: colors.text,
    isDashed: true,
  };

  return (
    markers.length > 0 && (
      <MapCard
        markers={markers}
        circles={circles}
        polylines={pin && position ? [line] : []}
        fitCoordinates={fitCoordinates}
        edgePadding={EDGE_PADDING}
      />
    )
  );
}
