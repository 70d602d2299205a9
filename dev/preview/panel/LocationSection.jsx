import {StyleSheet} from 'react-native';
import {toCoordinate} from '../../streetGrid';
import {MapView} from '../adapters/map/MapView';
import {useObservable} from '../useObservable';
import {Section, SegmentedControl, Switch} from './controls';

const CITY_CORNERS = [
  {x: -14, y: -8},
  {x: 14, y: 8},
].map(toCoordinate);
const GOOD_ACCURACY_M = 12;
const ACCURACY_OPTIONS = [
  [GOOD_ACCURACY_M, 'Good'],
  [250, 'Poor'],
  [null, 'No signal'],
];

export function LocationSection({phone: {settings}}) {
  const {hasSignal, isDriving, position} = useObservable(settings);
  const {lat, lng, accuracyM = GOOD_ACCURACY_M, mocked = false} = position;
  const marker = {
    id: 'phone',
    lat,
    lng,
    label: '',
    color: '#006EC2',
    size: 18,
    accessibilityLabel: 'Position of the phone',
  };

  const updatePosition = changes =>
    settings.updateState({position: {...position, ...changes}});

  function changeAccuracy(nextAccuracyM) {
    updatePosition({accuracyM: nextAccuracyM ?? accuracyM});
    settings.updateState({hasSignal: nextAccuracyM !== null});
  }

  return (
    <Section
      icon="crosshairs-gps"
      title="Location"
      detail="Click the map to move">
      <MapView
        markers={[marker]}
        fitCoordinates={CITY_CORNERS}
        isDark={false}
        isInteractive
        onPress={updatePosition}
        style={styles.map}
      />
      <SegmentedControl
        label="GPS"
        options={ACCURACY_OPTIONS}
        value={hasSignal ? accuracyM : null}
        onChange={changeAccuracy}
      />
      <Switch
        label="Drive along the streets"
        isOn={isDriving}
        onChange={isOn => settings.updateState({isDriving: isOn})}
      />
      <Switch
        label="Mock location app"
        isOn={mocked}
        onChange={isOn => updatePosition({mocked: isOn})}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  map: {height: 150, borderRadius: 12, overflow: 'hidden'},
});
