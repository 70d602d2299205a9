import {v7 as uuidv7} from 'uuid';
import {toTimestamp} from '../../src/domain/time';

/** A photo as the camera returns it: a file in the cache directory. */
export function createCapturedPhoto(
  {clock, files},
  kind = 'selfie',
  contents = 'JPEG bytes',
) {
  const id = uuidv7();
  const uri = files.writeCacheFile(`${id}.jpg`, contents);
  return {id, kind, uri, takenAt: toTimestamp(clock.getTime())};
}
