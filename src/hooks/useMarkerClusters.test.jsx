import {act, renderHook} from '@testing-library/react-native';
import {useMarkerClusters} from './useMarkerClusters';

// A north-south line with 111 m between markers.
function createMarkers(count) {
  return Array.from({length: count}, (_, index) => ({
    id: `marker${index}`,
    lat: 48 + index / 1000,
    lng: 11,
  }));
}

function renderClusters(markerCount, overrides) {
  const markers = createMarkers(markerCount);
  return renderHook(changes =>
    useMarkerClusters({
      markers,
      fitCoordinates: markers,
      clusterColor: '#006EC2',
      getClusterLabel: count => `${count} clients`,
      ...overrides,
      ...changes,
    }),
  );
}

function pressFirstMarker(result) {
  act(() => result.current.onMarkerPress(result.current.markers[0].id));
}

test('leaves 40 markers unclustered', () => {
  expect(renderClusters(40).result.current.markers).toHaveLength(40);
});

test('merges 300 nearby markers into one counted cluster', () => {
  expect(renderClusters(300).result.current.markers).toMatchObject([
    {label: '+300', accessibilityLabel: '300 clients'},
  ]);
});

test('shows only the individual markers in view at street level', () => {
  const {result} = renderClusters(300);
  const bounds = [10.99, 48.0095, 11.01, 48.0115];

  act(() => result.current.onViewportChange({zoom: 16.4, bounds}));

  const markerIds = result.current.markers.map(marker => marker.id);
  expect(markerIds.sort()).toEqual(['marker10', 'marker11']);
});

test("fits a pressed cluster's markers", () => {
  const {result} = renderClusters(300, {fitCoordinates: []});

  pressFirstMarker(result);

  expect(result.current.fitCoordinates).toHaveLength(300);
});

test('prefers new fitCoordinates to a cluster pressed earlier', () => {
  const {rerender, result} = renderClusters(300);
  pressFirstMarker(result);

  rerender({fitCoordinates: [{lat: 52, lng: 13}]});

  expect(result.current.fitCoordinates).toEqual([{lat: 52, lng: 13}]);
});

test('accepts a map without fitCoordinates', () => {
  const {result} = renderClusters(2, {fitCoordinates: undefined});

  expect(result.current.fitCoordinates).toBeUndefined();
});

test('forwards a press on an individual marker', () => {
  const onMarkerPress = jest.fn();

  pressFirstMarker(renderClusters(2, {onMarkerPress}).result);

  expect(onMarkerPress).toHaveBeenCalledWith('marker0');
});
