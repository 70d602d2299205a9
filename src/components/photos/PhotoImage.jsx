import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';
import {useStyles} from '../../hooks/useStyles';
import {sizes} from '../../theme/metrics';
import {Icon} from '../text/Icon';
import {MISSING_PHOTO_ICONS, usePhotoSource} from './usePhotoSource';

/** A square thumbnail that is not a button, so it can be inside a pressable row. */
export function PhotoImage({
  kind = 'selfie',
  size = sizes.touchTarget,
  ...photo
}) {
  const {t} = useTranslation('photos');
  const styles = useStyles(createStyles);
  const {status, uri} = usePhotoSource(photo, 'thumbnail');
  const icon = MISSING_PHOTO_ICONS[status];

  return (
    <View
      accessible
      role="img"
      aria-label={t(icon ? `missing.${status}.title` : `${kind}.title`)}
      aria-busy={status === 'loading'}
      style={[styles.frame, {width: size, height: size}]}>
      {Boolean(uri) && (
        // Without `resize`, Android decodes the phone's own photos at full size.
        <Image
          source={{uri}}
          resizeMethod="resize"
          style={StyleSheet.absoluteFill}
        />
      )}
      {Boolean(icon) && <Icon name={icon} size={size / 2} color="neutral" />}
    </View>
  );
}

const createStyles = ({radii, tones}) =>
  StyleSheet.create({
    frame: {
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.chip,
      overflow: 'hidden',
      backgroundColor: tones.neutral.background,
    },
  });
