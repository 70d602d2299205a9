import {useEffect, useEffectEvent, useImperativeHandle} from 'react';
import {Image} from 'react-native';
import receiptUri from '../../photos/receipt.jpg';
import selfieUri from '../../photos/selfie.jpg';

/**
 * The front camera sees a portrait and the back camera a receipt.
 *
 * @param {import('../../../src/native/adapterTypes').CameraViewProps} props
 */
export function CameraView({facing, isActive, onReady, ref, style}) {
  const uri = facing === 'front' ? selfieUri : receiptUri;
  const reportReady = useEffectEvent(onReady);

  useEffect(() => {
    if (isActive) {
      reportReady();
    }
  }, [facing, isActive]);

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      if (!isActive) {
        throw new Error('capturePhoto requires isActive to be true');
      }
      return {uri};
    },
  }));

  return <Image source={{uri}} style={style} />;
}
