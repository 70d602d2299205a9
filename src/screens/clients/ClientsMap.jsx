import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ListCard, MapSurface} from '../../components';
import {
  createClientMarker,
  createPositionMarker,
} from '../../components/clients/mapMarkers';
import {Banner} from '../../components/feedback/Banner';
import {hasPin} from '../../domain/client';
import {useAppTheme} from '../../hooks/useAppTheme';
import {useBoundingCorners} from '../../hooks/useBoundingCorners';
import {useStyles} from '../../hooks/useStyles';

/** Pressing a marker shows that client's row over the map. */
export function ClientsMap({clients, position, renderClient}) {
  const {t} = useTranslation('clients');
  const {colors, sizes, tones} = useAppTheme();
  const styles = useStyles(createStyles);
  const [selectedId, setSelectedId] = useState(null);
  const pinnedClients = useMemo(() => clients.filter(hasPin), [clients]);
  const fitCoordinates = useBoundingCorners(pinnedClients);

  const markers = useMemo(
    () =>
      pinnedClients.map(client => createClientMarker(client, colors.primary)),
    [pinnedClients, colors.primary],
  );

  const selectedClient = pinnedClients.find(({id}) => id === selectedId);
  // Separate from `markers`, so that a selection or a fix rebuilds no cluster.
  const unclusteredMarkers = [
    position &&
      createPositionMarker(position, tones.success.fill, t('map.position')),
    selectedClient && {
      ...createClientMarker(selectedClient, tones.accent.fill),
      id: 'selection',
      size: sizes.touchTarget,
    },
  ].filter(Boolean);
  const unpinnedCount = clients.length - pinnedClients.length;

  return (
    <>
      {unpinnedCount > 0 && (
        <Banner
          tone="info"
          icon="map-marker-off-outline"
          message={t('map.unpinned', {count: unpinnedCount})}
        />
      )}
      <MapSurface
        isClustered
        markers={markers}
        unclusteredMarkers={unclusteredMarkers}
        fitCoordinates={fitCoordinates}
        onMarkerPress={setSelectedId}
        onPress={() => setSelectedId(null)}
      />
      {selectedClient && (
        <View style={styles.overlay}>
          <ListCard>{renderClient(selectedClient)}</ListCard>
        </View>
      )}
    </>
  );
}

const createStyles = ({radii, shadows, spacing}) =>
  StyleSheet.create({
    overlay: {
      position: 'absolute',
      right: spacing.lg,
      bottom: spacing.lg,
      left: spacing.lg,
      borderRadius: radii.card,
      boxShadow: shadows.floating,
    },
  });
