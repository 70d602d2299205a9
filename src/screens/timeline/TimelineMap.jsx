import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {MapSurface} from '../../components';
import {splitTrack} from '../../domain/timelineTrack';
import {useAppTheme} from '../../hooks/useAppTheme';
import {radii, spacing} from '../../theme/metrics';
import {createTimelineMarkers} from './timelineMarkers';

const EDGE_PADDING = {top: 28, right: 28, bottom: 28, left: 28};
const HIGHLIGHT_RADIUS_M = 150;
// About 330 m, so that a selection is shown with its surrounding streets.
const SELECTION_MARGIN_DEGREES = 0.003;

export function TimelineMap({
  user,
  timeline: {rows, points},
  selectedId,
  isExpanded,
  onSelect,
}) {
  const {t} = useTranslation('timeline');
  const {colors, tones} = useAppTheme();
  const polylines = useMemo(
    () =>
      splitTrack(points).map((segment, index) => ({
        id: String(index),
        coordinates: segment.points,
        color: segment.isGap ? colors.textSecondary : colors.link,
        isDashed: segment.isGap,
      })),
    [points, colors],
  );
  const markers = createTimelineMarkers(rows, {selectedId, user, tones, t});
  const selectedMarkers = markers.filter(marker => marker.rowId === selectedId);
  const fitCoordinates = useBoundingCorners(
    selectedMarkers.length > 0
      ? selectedMarkers.flatMap(addSelectionMargin)
      : listOverviewCoordinates(points, markers),
  );

  return (
    <View style={[styles.frame, isExpanded && styles.expandedFrame]}>
      <MapSurface
        // A map fits its content on mount, but not when it is resized.
        key={isExpanded}
        markers={markers}
        polylines={polylines}
        circles={selectedMarkers.map(({id, lat, lng, color}) => ({
          id,
          lat,
          lng,
          color,
          radiusM: HIGHLIGHT_RADIUS_M,
        }))}
        fitCoordinates={fitCoordinates}
        edgePadding={EDGE_PADDING}
        onMarkerPress={id =>
          onSelect(markers.find(marker => marker.id === id).rowId)
        }
      />
    </View>
  );
}

function addSelectionMargin({lat, lng}) {
  return [
    {lat: lat - SELECTION_MARGIN_DEGREES, lng},
    {lat: lat + SELECTION_MARGIN_DEGREES, lng},
  ];
}

/** A flagged point can be far away, and would shrink the track to a dot. */
function listOverviewCoordinates(points, markers) {
  return [...points.filter(point => point.flag === null), ...markers];
}

/** Keeps its identity while the bounds do, so that a refetch does not undo the user's zoom. */
function useBoundingCorners(coordinates) {
  const latitudes = coordinates.map(({lat}) => lat);
  const longitudes = coordinates.map(({lng}) => lng);
  const [south, north] = [Math.min(...latitudes), Math.max(...latitudes)];
  const [west, east] = [Math.min(...longitudes), Math.max(...longitudes)];
  return useMemo(
    () => [
      {lat: south, lng: west},
      {lat: north, lng: east},
    ],
    [south, west, north, east],
  );
}

const styles = StyleSheet.create({
  frame: {
    height: '30%',
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  expandedFrame: {height: '72%'},
});
