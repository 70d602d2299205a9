import {useState} from 'react';
import {calculateDistanceM} from '../domain/geo';

const MIN_MOVEMENT_M = 25;

/**
 * Follows `fix` but ignores movements up to MIN_MOVEMENT_M, so that GPS drift
 * neither reorders a list nor refits a map. A null `fix` keeps the last position.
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
