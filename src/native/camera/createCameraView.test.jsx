import {renderAsync} from '@testing-library/react-native';
import {createRef} from 'react';
import {createFakeBlobUtil} from '../../../dev/fakes/createFakeBlobUtil';
import {createCameraView} from './createCameraView';

async function renderCamera({
  getDefaultCameraDevice = async position => ({position}),
  photoSize = {width: 1440, height: 1920},
} = {}) {
  const dispose = jest.fn();
  const saveFile = jest.fn();
  const createImage = (width, height) => ({
    width,
    height,
    dispose,
    resizeAsync: async (...size) => createImage(...size),
    saveToFileAsync: (path, format) => saveFile({path, format, width, height}),
  });
  const photo = {
    dispose,
    toImageAsync: async () => createImage(photoSize.width, photoSize.height),
  };
  const Camera = jest.fn(() => null);
  const BlobUtil = createFakeBlobUtil({'/cache/captures/old.jpg': 'jpeg'});
  const CameraView = createCameraView(
    {
      Camera,
      CommonResolutions: {},
      getDefaultCameraDevice,
      usePhotoOutput: () => ({capturePhoto: async () => photo}),
    },
    BlobUtil,
  );
  const props = {
    ref: createRef(),
    onUnavailable: jest.fn(),
    onError: jest.fn(),
  };
  await renderAsync(<CameraView facing="front" isActive {...props} />);
  return {...props, BlobUtil, Camera, dispose, saveFile};
}

test('falls back to the back camera', async () => {
  const devices = {back: {position: 'back'}};

  const {Camera} = await renderCamera({
    getDefaultCameraDevice: async position => devices[position],
  });

  expect(Camera.mock.lastCall[0].device).toEqual({position: 'back'});
});

test('reports a phone without a camera as unavailable', async () => {
  const {onUnavailable} = await renderCamera({
    getDefaultCameraDevice: async () => undefined,
  });

  expect(onUnavailable).toHaveBeenCalledTimes(1);
});

test('does not report unavailable while the devices load', async () => {
  const {onUnavailable} = await renderCamera({
    getDefaultCameraDevice: () => new Promise(() => {}),
  });

  expect(onUnavailable).not.toHaveBeenCalled();
});

test('reports a failure to load the devices as an error', async () => {
  const error = new Error('CameraX failed to initialize');

  const {onError} = await renderCamera({
    getDefaultCameraDevice: () => Promise.reject(error),
  });

  expect(onError).toHaveBeenCalledWith(error);
});

test.each([
  ['selfie', {width: 1440, height: 1920}, {width: 600, height: 800}],
  ['selfie', {width: 480, height: 640}, {width: 480, height: 640}],
  ['receipt', {width: 4032, height: 3024}, {width: 1600, height: 1200}],
])('saves a %s of %j at %j', async (kind, photoSize, expectedSize) => {
  const {ref, saveFile} = await renderCamera({photoSize});

  await ref.current.capturePhoto(kind);

  expect(saveFile).toHaveBeenCalledWith(expect.objectContaining(expectedSize));
});

test('resolves to the file URI of the saved JPEG', async () => {
  const {ref, saveFile} = await renderCamera();

  const {uri} = await ref.current.capturePhoto('selfie');

  const [{path, format}] = saveFile.mock.lastCall;
  expect(uri).toBe(`file://${path}`);
  expect(format).toBe('jpg');
});

test('disposes the photo and both images when saving fails', async () => {
  const {dispose, ref, saveFile} = await renderCamera();
  saveFile.mockRejectedValue(new Error('ENOSPC'));

  await expect(ref.current.capturePhoto('selfie')).rejects.toThrow('ENOSPC');

  expect(dispose).toHaveBeenCalledTimes(3);
});

test("deletes an earlier process's captures", async () => {
  const {BlobUtil} = await renderCamera();

  expect(BlobUtil.getContents()).toEqual({});
});
