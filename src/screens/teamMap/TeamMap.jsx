import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {IconButton, MapSurface} from '../../components';
import {getInitials} from '../../domain/initials';
import {useAppTheme} from '../../hooks/useAppTheme';
import {useFormatters} from '../../hooks/useFormatters';
import {useStyles} from '../../hooks/useStyles';
import {MEMBER_STATUS_TONES} from './memberStatuses';

// Keeps fitted markers clear of the search field and the fit button.
const EDGE_PADDING = {top: 104, right: 80, bottom: 40, left: 48};

/**
 * Fits its members at first, when `fitKey` changes and on request. A moving
 * marker never moves the viewport.
 */
export function TeamMap({members, fitKey, onMemberPress}) {
  const {t} = useTranslation('team');
  const {formatAge} = useFormatters();
  const {tones} = useAppTheme();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const [fit, setFit] = useState({key: fitKey, coordinates: members});

  const fitMembers = () => setFit({key: fitKey, coordinates: [...members]});
  if (fit.key !== fitKey) {
    fitMembers();
  }

  const markers = members.map(
    ({id, name, status, lat, lng, positionTimeMs}) => ({
      id,
      lat,
      lng,
      label: getInitials(name),
      color: tones[MEMBER_STATUS_TONES[status].tone].fill,
      accessibilityLabel: t('markerLabel', {
        name,
        age: formatAge(positionTimeMs),
      }),
    }),
  );

  return (
    <>
      <MapSurface
        markers={markers}
        fitCoordinates={fit.coordinates}
        edgePadding={{...EDGE_PADDING, top: EDGE_PADDING.top + insets.top}}
        isClustered
        onMarkerPress={id =>
          onMemberPress(id, members.find(member => member.id === id)?.date)
        }
      />
      <IconButton
        icon="fit-to-screen-outline"
        label={t('fitMap')}
        onPress={fitMembers}
        style={styles.fitButton}
      />
    </>
  );
}

const createStyles = ({colors, shadows, spacing}) =>
  StyleSheet.create({
    fitButton: {
      position: 'absolute',
      right: spacing.lg,
      bottom: spacing.lg,
      backgroundColor: colors.card,
      boxShadow: shadows.floating,
    },
  });
