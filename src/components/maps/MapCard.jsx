import {StyleSheet, View} from 'react-native';
import {useAdapters} from '../../providers/ApplicationProvider';
import {radii} from '../../theme/metrics';
import {MapSurface} from './MapSurface';

/** A rounded map within a screen. Without a map it shrinks to its message. */
export function MapCard({height = 200, isInteractive = false, ...mapProps}) {
  const {MapView} = useAdapters();
  return (
    <View style={[styles.card, MapView && {height}]}>
      <MapSurface isInteractive={isInteractive} {...mapProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {borderRadius: radii.card, overflow: 'hidden'},
});
