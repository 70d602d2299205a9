import {memo} from 'react';
import {StyleSheet, Text, View} from 'react-native';
import {FONT_FAMILIES} from '../../theme/typography';
import {convertToLatLng} from './mapGeometry';

const CENTER_ANCHOR = {x: 0.5, y: 0.5};
const DASH_PATTERN = [6, 10];
const CIRCLE_FILL_ALPHA_HEX = '26';

/** Memoized on plain props, so that a change to one overlay renders no other. */
export function createMapOverlays({Circle, Marker, Polyline}) {
  function MapMarker({
    id,
    lat,
    lng,
    label,
    color,
    size = 36,
    zIndex = 0,
    accessibilityLabel,
  }) {
    return (
      <Marker
        // Android snapshots the disc into a bitmap and misses a change of color.
        key={`${label}:${color}:${size}`}
        identifier={id}
        coordinate={convertToLatLng({lat, lng})}
        zIndex={zIndex}
        anchor={CENTER_ANCHOR}>
        <View
          accessible
          accessibilityLabel={accessibilityLabel}
          collapsable={false}
          style={[
            styles.disc,
            {
              width: size,
              height: size,
              borderRadius: size / 2,
              backgroundColor: color,
            },
          ]}>
          <Text allowFontScaling={false} numberOfLines={1} style={styles.label}>
            {label}
          </Text>
        </View>
      </Marker>
    );
  }

  function MapPolyline({coordinates, color, isDashed}) {
    if (coordinates.length < 2) {
      return null;
    }
    return (
      <Polyline
        coordinates={coordinates.map(convertToLatLng)}
        strokeColor={color}
        strokeWidth={isDashed ? 3 : 4}
        lineDashPattern={isDashed ? DASH_PATTERN : undefined}
      />
    );
  }

  function MapCircle({lat, lng, radiusM, color}) {
    return (
      <Circle
        center={convertToLatLng({lat, lng})}
        radius={radiusM}
        strokeColor={color}
        fillColor={`${color}${CIRCLE_FILL_ALPHA_HEX}`}
      />
    );
  }

  return {
    MapCircle: memo(MapCircle),
    MapMarker: memo(MapMarker),
    MapPolyline: memo(MapPolyline),
  };
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: 'white',
  },
  label: {
    color: 'white',
    fontFamily: FONT_FAMILIES.semiBold,
    fontSize: 12,
    includeFontPadding: false,
  },
});
