import {useState} from 'react';
import {calculateDistanceM} from '../domain/geo';

const MIN_MOVEMENT_M = 25;

/**
 * Follows `fix` but ignores its drift, so that a list or a map that depends on
 * it holds still. While `fix` is null, the last position stays.
 */
export function useStablePosition(fix) {
  const [position, setPosition] = useState(fix);
  const hasMoved =
    fix && (!position || calculateDistanceM(position, fix) > MIN_MOVEMENT_M);
  if (hasMoved) {
    setPosition(fix);
  }
  return position;
}
