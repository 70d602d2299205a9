import {useEffect, useEffectEvent, useImperativeHandle, useState} from 'react';
import {v4 as uuidv4} from 'uuid';
import {convertPathToUri, deletePath} from '../files/fileSystem';
import {capturePhoto} from './capturePhoto';

const OPPOSITE_FACING = {front: 'back', back: 'front'};

export function createCameraView(VisionCamera, {fs}) {
  const {Camera, CommonResolutions, getDefaultCameraDevice, usePhotoOutput} =
    VisionCamera;
  const captureDirectory = `${fs.dirs.CacheDir}/captures`;
  // A capture serves only an open form, so an earlier process's are unused.
  const captureCleanup = deletePath(fs, captureDirectory);

  // The library's own hook returns undefined both while loading and when absent.
  function useDevice({facing, onUnavailable, onError}) {
    const [device, setDevice] = useState();
    const reportUnavailable = useEffectEvent(onUnavailable);
    const reportError = useEffectEvent(onError);

    useEffect(() => {
      async function selectDevice() {
        const selectedDevice =
          (await getDefaultCameraDevice(facing)) ??
          (await getDefaultCameraDevice(OPPOSITE_FACING[facing]));
        setDevice(selectedDevice);
        if (!selectedDevice) {
          reportUnavailable();
        }
      }
      selectDevice().catch(error => reportError(error));
    }, [facing]);

    return device;
  }

  /** @param {import('../adapterTypes').CameraViewProps} props */
  return function CameraView({
    ref,
    facing,
    isActive,
    onReady,
    onUnavailable,
    onError,
    style,
  }) {
    const device = useDevice({facing, onUnavailable, onError});
    const photoOutput = usePhotoOutput({
      containerFormat: 'jpeg',
      targetResolution: CommonResolutions.FHD_4_3,
    });

    useImperativeHandle(ref, () => ({
      async capturePhoto(kind) {
        const path = `${captureDirectory}/${uuidv4()}.jpg`;
        await captureCleanup;
        await capturePhoto(photoOutput, kind, path);
        return {uri: convertPathToUri(path)};
      },
    }));

    if (!device) {
      return null;
    }
    return (
      <Camera
        device={device}
        isActive={isActive}
        outputs={[photoOutput]}
        // The device's own orientation is arbitrary while it lies flat over a receipt.
        orientationSource="interface"
        onStarted={onReady}
        onError={onError}
        style={style}
      />
    );
  };
}
