import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {useFormatters} from '../../hooks/useFormatters';
import {useFormField} from '../../hooks/useFormField';
import {useSheet} from '../../hooks/useSheet';
import {useStyles} from '../../hooks/useStyles';
import {LinkButton} from '../buttons/LinkButton';
import {ListCard} from '../cards/ListCard';
import {FieldFrame} from '../inputs/FieldFrame';
import {Column} from '../layout/Column';
import {ListRow} from '../lists/ListRow';
import {Icon} from '../text/Icon';
import {CameraModal} from './CameraModal';
import {PhotoThumbnail} from './PhotoThumbnail';

const PREVIEW_SIZE = 64;

/**
 * A form field whose value is a `CapturedPhoto` or null.
 *
 * @param {object} props
 * @param {'selfie' | 'receipt'} props.kind
 * @param {string} [props.deniedMessage] Says what this form needs the camera for.
 */
export function PhotoField({name, kind, isOptional = false, deniedMessage}) {
  const {t} = useTranslation('photos');
  const {value: photo, error, setValue} = useFormField(name);
  const camera = useSheet();

  function acceptPhoto(capturedPhoto) {
    camera.close();
    setValue(capturedPhoto);
  }

  return (
    <FieldFrame
      label={t(`${kind}.title`)}
      error={error}
      isOptional={isOptional}>
      <ListCard>
        {photo ? (
          <PreviewRow
            photo={photo}
            onRetake={camera.open}
            onRemove={isOptional ? () => setValue(null) : undefined}
          />
        ) : (
          <CaptureRow kind={kind} onPress={camera.open} />
        )}
      </ListCard>
      {camera.isOpen && (
        <CameraModal
          kind={kind}
          deniedMessage={deniedMessage}
          onCapture={acceptPhoto}
          onClose={camera.close}
        />
      )}
    </FieldFrame>
  );
}

function CaptureRow({kind, onPress}) {
  const {t} = useTranslation('photos');
  const styles = useStyles(createStyles);
  return (
    <ListRow
      leading={
        <View style={styles.placeholder}>
          <Icon name="camera-outline" size={28} color="info" />
        </View>
      }
      title={t(`${kind}.take`)}
      subtitle={t('visibility')}
      accessibilityLabel={t(`${kind}.take`)}
      hasChevron
      onPress={onPress}
    />
  );
}

function PreviewRow({photo, onRetake, onRemove}) {
  const {t} = useTranslation('photos');
  const {formatAge} = useFormatters();
  // Renders each minute, to keep the age current.
  useCurrentTime();
  return (
    <ListRow
      leading={
        <PhotoThumbnail kind={photo.kind} uri={photo.uri} size={PREVIEW_SIZE} />
      }
      title={t('takenAt', {age: formatAge(photo.takenAt)})}
      subtitle={t('visibility')}
      control={
        <Column gap="xl" align="flex-end">
          <LinkButton label={t('retake')} onPress={onRetake} />
          {onRemove && (
            <LinkButton
              label={t('common:actions.remove')}
              color="error"
              onPress={onRemove}
            />
          )}
        </Column>
      }
    />
  );
}

const createStyles = ({radii, tones}) =>
  StyleSheet.create({
    placeholder: {
      alignItems: 'center',
      justifyContent: 'center',
      width: PREVIEW_SIZE,
      height: PREVIEW_SIZE,
      borderRadius: radii.chip,
      backgroundColor: tones.info.background,
    },
  });
