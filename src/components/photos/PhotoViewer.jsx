import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {IconButton} from '../buttons/IconButton';
import {OfflineState} from '../feedback/emptyStatePresets';
import {PhotoModal} from './PhotoModal';
import {MISSING_PHOTO_ICONS, usePhotoSource} from './usePhotoSource';
import {ZoomableImage} from './ZoomableImage';

export function PhotoViewer({kind, onClose, ...photo}) {
  const {t} = useTranslation('photos');
  const {status, uri, retry} = usePhotoSource(photo, 'full');
  const [isZoomed, setIsZoomed] = useState(false);
  const title = t(`${kind}.title`);

  const zoomButton = status === 'ready' && (
    <IconButton
      icon={isZoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
      label={t(isZoomed ? 'zoomOut' : 'zoomIn')}
      onPress={() => setIsZoomed(!isZoomed)}
    />
  );

  return (
    <PhotoModal title={title} headerAction={zoomButton} onClose={onClose}>
      {status === 'ready' && (
        <ZoomableImage uri={uri} label={title} isZoomed={isZoomed} />
      )}
      {status === 'loading' && (
        <ActivityIndicator
          size="large"
          aria-label={t('common:loading')}
          style={styles.fill}
        />
      )}
      {status in MISSING_PHOTO_ICONS && (
        <OfflineState
          badgeIcon={MISSING_PHOTO_ICONS[status]}
          title={t(`missing.${status}.title`)}
          message={t(`missing.${status}.message`)}
          onRetry={retry}
        />
      )}
    </PhotoModal>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
});
