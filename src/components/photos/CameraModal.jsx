import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet} from 'react-native';
import {Button} from '../buttons/Button';
import {ButtonRow} from '../buttons/ButtonRow';
import {ErrorState} from '../feedback/emptyStatePresets';
import {CameraLayout} from './CameraLayout';
import {CameraPermissionGate} from './CameraPermissionGate';
import {PhotoModal} from './PhotoModal';
import {Viewfinder} from './Viewfinder';

/** Takes one photo of `kind` and passes it to `onCapture`. */
export function CameraModal({kind, deniedMessage, onCapture, onClose}) {
  const {t} = useTranslation('photos');
  return (
    <PhotoModal title={t(`${kind}.title`)} onClose={onClose}>
      <CameraPermissionGate
        deniedMessage={deniedMessage ?? t(`${kind}.denied`)}>
        <CameraSteps kind={kind} onCapture={onCapture} />
      </CameraPermissionGate>
    </PhotoModal>
  );
}

function CameraSteps({kind, onCapture}) {
  const {t} = useTranslation('photos');
  const [failure, setFailure] = useState(null);
  const [receipt, setReceipt] = useState(null);

  if (failure) {
    return (
      <ErrorState
        badgeIcon="camera-off-outline"
        title={t(`camera.${failure}.title`)}
        message={t(`camera.${failure}.message`)}
        onRetry={() => setFailure(null)}
      />
    );
  }
  if (receipt) {
    return (
      <ReceiptReview
        receipt={receipt}
        onRetake={() => setReceipt(null)}
        onAccept={() => onCapture(receipt)}
      />
    );
  }
  // The form's preview is enough to judge a selfie, which saves a tap per visit.
  return (
    <Viewfinder
      kind={kind}
      onCapture={kind === 'receipt' ? setReceipt : onCapture}
      onUnavailable={() => setFailure('unavailable')}
      onError={() => setFailure('failed')}
    />
  );
}

function ReceiptReview({receipt, onRetake, onAccept}) {
  const {t} = useTranslation('photos');
  const controls = (
    <ButtonRow>
      <Button variant="outline" label={t('retake')} onPress={onRetake} />
      <Button label={t('camera.accept')} onPress={onAccept} />
    </ButtonRow>
  );
  return (
    <CameraLayout hint={t('receipt.review')} controls={controls}>
      <Image
        source={{uri: receipt.uri}}
        resizeMode="contain"
        accessibilityLabel={t('receipt.title')}
        style={StyleSheet.absoluteFill}
      />
    </CameraLayout>
  );
}
