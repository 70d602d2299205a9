import L from 'leaflet';
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {View} from 'react-native';
import {CITY_CENTER} from '../../../streetGrid';
import {
  createCircleLayer,
  createMarkerLayer,
  createPolylineLayer,
  createStreetLayer,
} from './layers';
import './map.css';

const DEFAULT_EDGE_PADDING = {top: 32, right: 32, bottom: 32, left: 32};
const MAX_FIT_ZOOM = 16;
const GESTURES = [
  'dragging',
  'scrollWheelZoom',
  'touchZoom',
  'doubleClickZoom',
];
const MAP_OPTIONS = {
  center: CITY_CENTER,
  zoom: 13,
  zoomSnap: 0.25,
  attributionControl: false,
  zoomControl: false,
  keyboard: false,
  trackResize: false,
  // Leaflet throws when a map is removed during an animation.
  fadeAnimation: false,
  zoomAnimation: false,
};

/** Adds `layers` to `map` and returns the function that removes them. */
function showLayers(map, layers = []) {
  const layerGroup = L.layerGroup(layers);
  map?.addLayer(layerGroup);
  return () => {
    layerGroup.remove();
  };
}

/** As on a phone, a change to one marker redraws no other. */
function Marker({
  map,
  onPress,
  id,
  lat,
  lng,
  label,
  color,
  size,
  zIndex,
  accessibilityLabel,
}) {
  const handlePress = useEffectEvent(() => onPress?.(id));
  useEffect(() => {
    const marker = {lat, lng, label, color, size, zIndex, accessibilityLabel};
    return showLayers(map, [createMarkerLayer(marker, () => handlePress())]);
  }, [map, lat, lng, label, color, size, zIndex, accessibilityLabel]);
  return null;
}

/** @param {import('../../../../src/native/adapterTypes').MapViewProps} props */
export function MapView({
  markers,
  polylines,
  circles,
  fitCoordinates,
  edgePadding = DEFAULT_EDGE_PADDING,
  isDark,
  isInteractive,
  onMarkerPress,
  onPress,
  onViewportChange,
  style,
}) {
  const containerRef = useRef(null);
  const mapRef = useRef(null);
  const [map, setMap] = useState(null);
  const [width, setWidth] = useState(0);

  // A screen that is covered by another has no size, and cannot fit a map.
  function handleLayout({nativeEvent: {layout}}) {
    if (layout.height > 0 && containerRef.current) {
      mapRef.current ??= L.map(containerRef.current, MAP_OPTIONS);
      setMap(mapRef.current.invalidateSize());
      setWidth(layout.width);
    }
  }

  const handlePress = useEffectEvent(({lat, lng}) => onPress?.({lat, lng}));
  const reportViewport = useEffectEvent(() =>
    onViewportChange?.({
      zoom: map.getZoom(),
      bounds: map.getBounds().toBBoxString().split(',').map(Number),
    }),
  );
  const fitMap = useEffectEvent(coordinates =>
    map.fitBounds(L.latLngBounds(coordinates), {
      paddingTopLeft: [edgePadding.left, edgePadding.top],
      paddingBottomRight: [edgePadding.right, edgePadding.bottom],
      maxZoom: MAX_FIT_ZOOM,
      animate: false,
    }),
  );

  // A new `width` stands for another phone, which fits its own map. Fitting
  // comes first, so that no tile is drawn for the initial viewport.
  useEffect(() => {
    if (map && fitCoordinates.length > 0) {
      fitMap(fitCoordinates);
    }
  }, [map, fitCoordinates, width]);

  useEffect(() => showLayers(map, [createStreetLayer(isDark)]), [map, isDark]);
  useEffect(
    () => showLayers(map, circles?.map(createCircleLayer)),
    [map, circles],
  );
  useEffect(
    () => showLayers(map, polylines?.map(createPolylineLayer)),
    [map, polylines],
  );

  useEffect(() => {
    for (const gesture of GESTURES) {
      if (isInteractive) {
        map?.[gesture].enable();
      } else {
        map?.[gesture].disable();
      }
    }
  }, [map, isInteractive]);

  useEffect(() => {
    if (!map) {
      return undefined;
    }
    map.on('click', event => handlePress(event.latlng.wrap()));
    map.on('moveend', () => reportViewport());
    reportViewport();
    return () => map.remove();
  }, [map]);

  return (
    <View style={style} onLayout={handleLayout}>
      <div ref={containerRef} className="map" data-testid="map" />
      {markers?.map(marker => (
        <Marker key={marker.id} map={map} onPress={onMarkerPress} {...marker} />
      ))}
    </View>
  );
}
