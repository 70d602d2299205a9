import {useMemo, useState} from 'react';
import Supercluster from 'supercluster';

// Above a day's stops or one team, whose markers must stay individually visible.
const MAX_UNCLUSTERED_MARKER_COUNT = 40;
const CLUSTER_ID_PREFIX = 'cluster:';
const CLUSTER_SIZE_DP = 44;
// With an extent of 256 the radius is in dp. Fitting one street exceeds maxZoom.
const CLUSTER_OPTIONS = {extent: 256, radius: 56, maxZoom: 14};
const WORLD_VIEWPORT = {zoom: 0, bounds: [-180, -90, 180, 90]};

/** The plus sign tells a count from a stop's number. A label such as "1.2k" has no room for it. */
function formatClusterCount({
  point_count: count,
  point_count_abbreviated: abbreviation,
}) {
  return count < 1000 ? `+${count}` : abbreviation;
}

function createClusterIndex(markers) {
  return new Supercluster(CLUSTER_OPTIONS).load(
    markers.map(marker => ({
      type: 'Feature',
      geometry: {type: 'Point', coordinates: [marker.lng, marker.lat]},
      properties: {marker},
    })),
  );
}

/**
 * Returns the `MapView` props that merge nearby markers into counted clusters
 * and omit those outside the viewport. Pressing a cluster zooms to its markers.
 */
export function useMarkerClusters({
  markers,
  fitCoordinates,
  onMarkerPress,
  clusterColor,
  getClusterLabel,
  isEnabled = true,
}) {
  const [viewport, setViewport] = useState(WORLD_VIEWPORT);
  const [clusterFit, setClusterFit] = useState(null);
  const isClustered =
    isEnabled && markers.length > MAX_UNCLUSTERED_MARKER_COUNT;
  const clusterIndex = useMemo(
    () => (isClustered ? createClusterIndex(markers) : null),
    [isClustered, markers],
  );

  function convertToMarker({geometry, properties}) {
    if (!properties.cluster) {
      return properties.marker;
    }
    const [lng, lat] = geometry.coordinates;
    return {
      id: `${CLUSTER_ID_PREFIX}${properties.cluster_id}`,
      lat,
      lng,
      label: formatClusterCount(properties),
      color: clusterColor,
      size: CLUSTER_SIZE_DP,
      accessibilityLabel: getClusterLabel(properties.point_count),
    };
  }

  function handleMarkerPress(markerId) {
    if (!markerId.startsWith(CLUSTER_ID_PREFIX)) {
      onMarkerPress?.(markerId);
      return;
    }
    const clusterId = Number(markerId.slice(CLUSTER_ID_PREFIX.length));
    const leaves = clusterIndex.getLeaves(clusterId, Infinity);
    setClusterFit({
      coordinates: leaves.map(leaf => leaf.properties.marker),
      overriddenCoordinates: fitCoordinates,
    });
  }

  return {
    markers: isClustered
      ? clusterIndex
          .getClusters(viewport.bounds, Math.round(viewport.zoom))
          .map(convertToMarker)
      : markers,
    fitCoordinates:
      clusterFit && clusterFit.overriddenCoordinates === fitCoordinates
        ? clusterFit.coordinates
        : fitCoordinates,
    onMarkerPress: handleMarkerPress,
    onViewportChange: setViewport,
  };
}
