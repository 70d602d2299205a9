import L from 'leaflet';
import {toGridPoint} from '../../../streetGrid';
import {drawTile} from './drawTile';

const TILE_SIZE_PX = 256;
// Leaflet adds a marker's vertical position, in pixels, to its z-index.
const Z_INDEX_STEP = 1000;
const TILE_CORNERS = [
  [0, 0],
  [1, 0],
  [0, 1],
  [1, 1],
];

const StreetLayer = L.GridLayer.extend({
  createTile(tile) {
    const corners = TILE_CORNERS.map(corner => {
      const pixel = tile.add(corner).multiplyBy(TILE_SIZE_PX);
      return toGridPoint(L.CRS.EPSG3857.pointToLatLng(pixel, tile.z));
    });
    return drawTile({
      sizePx: TILE_SIZE_PX,
      corners,
      isDark: this.options.isDark,
    });
  },
});

export function createStreetLayer(isDark) {
  return new StreetLayer({isDark, maxZoom: 19});
}

export function createMarkerLayer(
  {lat, lng, label, color, size = 36, zIndex = 0, accessibilityLabel},
  onPress,
) {
  const disc = document.createElement('button');
  disc.className = 'map-marker';
  disc.textContent = label;
  disc.ariaLabel = accessibilityLabel;
  disc.style.background = color;

  const icon = L.divIcon({html: disc, className: '', iconSize: [size, size]});
  return L.marker(
    {lat, lng},
    {icon, keyboard: false, zIndexOffset: zIndex * Z_INDEX_STEP},
  ).on('click', onPress);
}

export function createPolylineLayer({coordinates, color, isDashed}) {
  return L.polyline(coordinates, {
    color,
    weight: 4,
    dashArray: isDashed ? '1 8' : null,
    interactive: false,
  });
}

export function createCircleLayer({lat, lng, radiusM, color}) {
  return L.circle(
    {lat, lng},
    {radius: radiusM, color, weight: 1, fillOpacity: 0.14, interactive: false},
  );
}
