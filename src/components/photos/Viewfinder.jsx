import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {v7 as uuidv7} from 'uuid';
import {toTimestamp} from '../../domain/time';
import {useAppTheme} from '../../hooks/useAppTheme';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useIsScreenActive} from '../../hooks/useIsScreenActive';
import {useStyles} from '../../hooks/useStyles';
import {useAdapters} from '../../providers/ApplicationProvider';
import {Touchable} from '../buttons/Touchable';
import {CameraLayout} from './CameraLayout';

const FACING_BY_KIND = {selfie: 'front', receipt: 'back'};
const SHUTTER_SIZE = 76;

/** The live camera and its shutter. `onCapture` receives a `CapturedPhoto`. */
export function Viewfinder({kind, onCapture, onUnavailable, onError}) {
  const {t} = useTranslation('photos');
  const {CameraView, clock} = useAdapters();
  const {colors} = useAppTheme();
  const styles = useStyles(createStyles);
  const isActive = useIsScreenActive();
  const cameraRef = useRef(null);
  const [isReady, setIsReady] = useState(false);

  const {run: capturePhoto, isRunning} = useAsyncAction(
    async () => {
      const {uri} = await cameraRef.current.capturePhoto(kind);
      onCapture({
        id: uuidv7(),
        kind,
        uri,
        takenAt: toTimestamp(clock.getTime()),
      });
    },
    {onError},
  );
  const isBusy = !isReady || isRunning;

  const shutter = (
    <Touchable
      accessibilityLabel={t('camera.shutter')}
      isDisabled={isBusy}
      onPress={capturePhoto}
      style={styles.shutterRing}>
      <View style={styles.shutter}>
        {isBusy && <ActivityIndicator color={colors.primary} aria-hidden />}
      </View>
    </Touchable>
  );

  return (
    <CameraLayout hint={t(`${kind}.hint`)} controls={shutter}>
      <CameraView
        ref={cameraRef}
        facing={FACING_BY_KIND[kind]}
        isActive={isActive}
        onReady={() => setIsReady(true)}
        onUnavailable={onUnavailable}
        onError={onError}
        style={StyleSheet.absoluteFill}
      />
    </CameraLayout>
  );
}

const createStyles = ({colors, spacing}) =>
  StyleSheet.create({
    shutterRing: {
      alignSelf: 'center',
      width: SHUTTER_SIZE,
      height: SHUTTER_SIZE,
      padding: spacing.xs,
      borderWidth: spacing.xs,
      borderRadius: SHUTTER_SIZE / 2,
      borderColor: colors.onPrimary,
    },
    shutter: {
      flex: 1,
      justifyContent: 'center',
      borderRadius: SHUTTER_SIZE / 2,
      backgroundColor: colors.onPrimary,
    },
  });
