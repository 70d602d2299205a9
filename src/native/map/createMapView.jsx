import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {createMapOverlays} from './createMapOverlays';
import {
  calculateFitCorners,
  convertRegionToViewport,
  limitEdgePadding,
} from './mapGeometry';

const DEFAULT_EDGE_PADDING = {top: 40, right: 40, bottom: 40, left: 40};

// The library ignores a fit before the map is both ready and laid out.
function useContentFit({fitCoordinates, edgePadding, layout, isReady}) {
  const mapRef = useRef(null);
  const hasFittedRef = useRef(false);
  const canFit = isReady && layout.width > 0 && layout.height > 0;

  const fitMap = useEffectEvent(coordinates => {
    mapRef.current.fitToCoordinates(calculateFitCorners(coordinates), {
      edgePadding: limitEdgePadding(edgePadding, layout),
      animated: hasFittedRef.current,
    });
    hasFittedRef.current = true;
  });

  useEffect(() => {
    if (canFit && fitCoordinates?.length > 0) {
      fitMap(fitCoordinates);
    }
  }, [canFit, fitCoordinates]);

  return mapRef;
}

export function createMapView(Maps, {isAndroid, googleMapsApiKey}) {
  // Mounting Google Maps without a key crashes the app.
  if (isAndroid && !googleMapsApiKey) {
    return null;
  }
  const {MapCircle, MapMarker, MapPolyline} = createMapOverlays(Maps);

  function FittedMap({
    markers = [],
    polylines = [],
    circles = [],
    fitCoordinates,
    edgePadding = DEFAULT_EDGE_PADDING,
    isDark,
    isInteractive,
    onMarkerPress,
    onPress,
    onViewportChange,
    style,
  }) {
    const [layout, setLayout] = useState({width: 0, height: 0});
    const [isReady, setIsReady] = useState(false);
    const mapRef = useContentFit({
      fitCoordinates,
      edgePadding,
      layout,
      isReady,
    });

    function handlePress({nativeEvent: {action, coordinate}}) {
      // A marker's press event bubbles to the map.
      if (action !== 'marker-press') {
        onPress?.({lat: coordinate.latitude, lng: coordinate.longitude});
      }
    }

    return (
      <Maps.MapView
        ref={mapRef}
        style={style}
        userInterfaceStyle={isDark ? 'dark' : 'light'}
        scrollEnabled={isInteractive}
        zoomEnabled={isInteractive}
        moveOnMarkerPress={false}
        pitchEnabled={false}
        rotateEnabled={false}
        toolbarEnabled={false}
        onLayout={event => setLayout(event.nativeEvent.layout)}
        onMapReady={() => setIsReady(true)}
        onMarkerPress={event => onMarkerPress?.(event.nativeEvent.id)}
        onPress={handlePress}
        // On Android a press on a shop's label raises only this event.
        onPoiClick={handlePress}
        onRegionChangeComplete={region =>
          onViewportChange?.(convertRegionToViewport(region, layout.width))
        }>
        {circles.map(circle => (
          <MapCircle key={circle.id} {...circle} />
        ))}
        {polylines.map(polyline => (
          <MapPolyline key={polyline.id} {...polyline} />
        ))}
        {markers.map(marker => (
          <MapMarker key={marker.id} {...marker} />
        ))}
      </Maps.MapView>
    );
  }

  /** @param {import('../adapterTypes').MapViewProps} props */
  return function MapView(props) {
    // Android reads userInterfaceStyle only when it creates the map.
    return <FittedMap key={props.isDark} {...props} />;
  };
}
