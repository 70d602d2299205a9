import {act, render, screen} from '@testing-library/react-native';
import {useImperativeHandle, useState} from 'react';
import {createMapView} from './createMapView';

const MARKER_A = {id: 'a', lat: 48, lng: 11, label: 'A', color: '#006EC2'};
const MARKER_B = {...MARKER_A, id: 'b', lat: 48.01, lng: 11.02};
const MARKERS = [MARKER_A, MARKER_B];

function renderMap(props) {
  const map = {fitToCoordinates: jest.fn()};
  function FakeMapView({ref, children, userInterfaceStyle, ...handlers}) {
    // As on Android, only the initial style applies.
    const [appliedStyle] = useState(userInterfaceStyle);
    useImperativeHandle(ref, () =>
      Object.assign(map, {appliedStyle, handlers}),
    );
    return children;
  }
  const Marker = jest.fn(() => null);
  const MapView = createMapView(
    {MapView: FakeMapView, Marker},
    {isAndroid: false},
  );
  const createElement = changes => (
    <MapView
      markers={MARKERS}
      fitCoordinates={MARKERS}
      {...props}
      {...changes}
    />
  );
  const emitEvent = (name, nativeEvent) =>
    act(() => map.handlers[name]({nativeEvent}));

  render(createElement());
  emitEvent('onLayout', {layout: {width: 256, height: 400}});
  return {
    map,
    Marker,
    emitEvent,
    updateProps: changes => screen.rerender(createElement(changes)),
  };
}

function renderReadyMap(props) {
  const fixture = renderMap(props);
  fixture.emitEvent('onMapReady');
  return fixture;
}

test('has no map on Android without a Google Maps key', () => {
  expect(createMapView({}, {isAndroid: true, googleMapsApiKey: ''})).toBeNull();
});

test('does not fit before the map is ready', () => {
  expect(renderMap().map.fitToCoordinates).not.toHaveBeenCalled();
});

test('fits the content once the map is ready', () => {
  const {map} = renderReadyMap();

  expect(map.fitToCoordinates.mock.lastCall[0]).toEqual([
    {latitude: 48, longitude: 11},
    {latitude: 48.01, longitude: 11.02},
  ]);
});

test('fits a single coordinate with its surroundings', () => {
  const {map} = renderReadyMap({fitCoordinates: [MARKER_A]});

  expect(map.fitToCoordinates.mock.lastCall[0]).toEqual([
    {latitude: 47.998, longitude: 10.998},
    {latitude: 48.002, longitude: 11.002},
  ]);
});

test.each([[[]], [undefined]])('does not fit to %j', fitCoordinates => {
  const {map} = renderReadyMap({fitCoordinates});

  expect(map.fitToCoordinates).not.toHaveBeenCalled();
});

test('drops a padding that covers the whole map', () => {
  const edgePadding = {top: 100, right: 0, bottom: 300, left: 0};

  const {map} = renderReadyMap({edgePadding});

  expect(map.fitToCoordinates.mock.lastCall[1].edgePadding.bottom).toBe(0);
});

test('refits only when fitCoordinates changes', () => {
  const {map, updateProps} = renderReadyMap();

  updateProps({markers: [MARKER_A]});
  updateProps({fitCoordinates: [MARKER_A]});

  expect(map.fitToCoordinates).toHaveBeenCalledTimes(2);
});

test('renders no other marker when one moves', () => {
  const {Marker, updateProps} = renderReadyMap();
  Marker.mockClear();

  updateProps({markers: [{...MARKER_A}, {...MARKER_B, lat: 48.02}]});

  expect(Marker.mock.calls.map(([props]) => props.identifier)).toEqual(['b']);
});

test('applies a change to the dark theme', () => {
  const {map, updateProps} = renderReadyMap({isDark: false});

  updateProps({isDark: true});

  expect(map.appliedStyle).toBe('dark');
});

test('reports the id of a pressed marker', () => {
  const onMarkerPress = jest.fn();

  renderReadyMap({onMarkerPress}).emitEvent('onMarkerPress', {id: 'b'});

  expect(onMarkerPress).toHaveBeenCalledWith('b');
});

test.each(['onPress', 'onPoiClick'])('reports %s as a map press', eventName => {
  const onPress = jest.fn();
  const coordinate = {latitude: 48, longitude: 11};

  renderReadyMap({onPress}).emitEvent(eventName, {coordinate});

  expect(onPress).toHaveBeenCalledWith({lat: 48, lng: 11});
});

test("does not report a marker's bubbled press as a map press", () => {
  const onPress = jest.fn();

  renderReadyMap({onPress}).emitEvent('onPress', {action: 'marker-press'});

  expect(onPress).not.toHaveBeenCalled();
});

test.each([45, -315])(
  'converts a region with longitudeDelta %i to zoom and bounds',
  longitudeDelta => {
    const onViewportChange = jest.fn();
    const {map} = renderReadyMap({onViewportChange});

    map.handlers.onRegionChangeComplete({
      latitude: 0,
      longitude: 170,
      latitudeDelta: 60,
      longitudeDelta,
    });

    expect(onViewportChange).toHaveBeenCalledWith({
      zoom: 3,
      bounds: [147.5, -30, 192.5, 30],
    });
  },
);
