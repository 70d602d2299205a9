import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useAppTheme} from '../../hooks/useAppTheme';
import {useMarkerClusters} from '../../hooks/useMarkerClusters';
import {useStyles} from '../../hooks/useStyles';
import {useAdapters} from '../../providers/ApplicationProvider';
import {Column} from '../layout/Column';
import {AppText} from '../text/AppText';
import {Icon} from '../text/Icon';

const NO_MARKERS = [];

/**
 * Fills its parent with the map, or with a message in a build without one.
 * `isClustered` merges nearby `markers` once there are many; `unclusteredMarkers`
 * are always drawn by themselves.
 *
 * @param {Partial<import('../../native/adapterTypes').MapViewProps>} props
 */
export function MapSurface({
  markers = NO_MARKERS,
  unclusteredMarkers = NO_MARKERS,
  fitCoordinates,
  onMarkerPress,
  isClustered = false,
  isInteractive = true,
  style,
  ...mapProps
}) {
  const {t} = useTranslation();
  const {MapView} = useAdapters();
  const {colors, isDark} = useAppTheme();
  const styles = useStyles(createStyles);
  const markerProps = useMarkerClusters({
    markers,
    fitCoordinates,
    onMarkerPress,
    clusterColor: colors.mapCluster,
    getClusterLabel: count => t('mapCluster', {count}),
    isEnabled: isClustered,
  });

  if (MapView) {
    return (
      <MapView
        isDark={isDark}
        isInteractive={isInteractive}
        style={[styles.map, style]}
        {...markerProps}
        markers={[...markerProps.markers, ...unclusteredMarkers]}
        {...mapProps}
      />
    );
  }
  return (
    <Column
      gap="xs"
      align="center"
      style={[styles.map, styles.fallback, style]}>
      <Icon name="map-outline" size={28} color="neutral" />
      <AppText variant="label" color="neutral" align="center">
        {t('states.noMap.title')}
      </AppText>
      <AppText variant="detail" color="neutral" align="center">
        {t('states.noMap.message')}
      </AppText>
    </Column>
  );
}

const createStyles = ({spacing, tones}) =>
  StyleSheet.create({
    map: {flexGrow: 1},
    fallback: {
      justifyContent: 'center',
      padding: spacing.lg,
      backgroundColor: tones.neutral.background,
    },
  });
