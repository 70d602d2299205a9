import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSheet} from '../../hooks/useSheet';
import {radii} from '../../theme/metrics';
import {Touchable} from '../buttons/Touchable';
import {PhotoImage} from './PhotoImage';
import {PhotoViewer} from './PhotoViewer';

/** Takes the props of PhotoImage, and opens the photo full screen when pressed. */
export function PhotoThumbnail({kind = 'selfie', size, ...photo}) {
  const {t} = useTranslation('photos');
  const viewer = useSheet();
  return (
    <>
      <Touchable
        accessibilityLabel={t(`${kind}.open`)}
        onPress={viewer.open}
        style={styles.button}>
        <PhotoImage kind={kind} size={size} {...photo} />
      </Touchable>
      {viewer.isOpen && (
        <PhotoViewer kind={kind} onClose={viewer.close} {...photo} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {borderRadius: radii.chip},
});
