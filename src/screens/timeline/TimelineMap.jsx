import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {MapSurface} from '../../components';
import {useAppTheme} from '../../hooks/useAppTheme';
import {useBoundingCorners} from '../../hooks/useBoundingCorners';
import {useTrackPolylines} from '../../hooks/useTrackPolylines';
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
  const {tones} = useAppTheme();
  const polylines = useTrackPolylines(points);
  const markers = useMemo(
    () => createTimelineMarkers(rows, {selectedId, user, tones, t}),
    [rows, selectedId, user, tones, t],
  );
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
