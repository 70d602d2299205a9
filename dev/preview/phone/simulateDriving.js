import {toCoordinate, toGridPoint} from '../../streetGrid';

// One block in 30 s is 24 km/h.
const BLOCK_DURATION_MS = 30_000;
const CITY_RADIUS_BLOCKS = 16;

const chooseStreet = () =>
  Math.round((2 * Math.random() - 1) * CITY_RADIUS_BLOCKS);
const chooseCrossing = () => ({x: chooseStreet(), y: chooseStreet()});

/** Drives the device between random crossings while `isDriving` is on. */
export function simulateDriving({clock, settings}) {
  let destination = chooseCrossing();

  function driveOneBlock(position) {
    const gridPoint = toGridPoint(position);
    const crossing = {x: Math.round(gridPoint.x), y: Math.round(gridPoint.y)};
    const axis = ['x', 'y'].find(name => crossing[name] !== destination[name]);
    if (axis) {
      crossing[axis] += Math.sign(destination[axis] - crossing[axis]);
    } else {
      destination = chooseCrossing();
    }
    settings.updateState({position: {...position, ...toCoordinate(crossing)}});
  }

  function handleTimer() {
    const {isDriving, position} = settings.getState();
    if (isDriving) {
      driveOneBlock(position);
    }
    clock.setTimeout(handleTimer, BLOCK_DURATION_MS);
  }

  clock.setTimeout(handleTimer, BLOCK_DURATION_MS);
}
