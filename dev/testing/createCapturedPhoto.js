import {v7 as uuidv7} from 'uuid';
import {toTimestamp} from '../../src/domain/time';

/** A photo as the camera returns it: a file in the cache directory. */
export function createCapturedPhoto({clock, files}, kind = 'selfie') {
  const id = uuidv7();
  const uri = files.writeCacheFile(`${id}.jpg`, 'JPEG bytes');
  return {id, kind, uri, takenAt: toTimestamp(clock.getTime())};
}
