import {toCoordinate, toGridPoint} from '../../streetGrid';

// One block in 30 s is 24 km/h.
const BLOCK_DURATION_MS = 30_000;
const TURN_PROBABILITY = 0.25;

/** Moves the device along the streets whenever its `isDriving` setting is on. */
export function simulateDriving({clock, settings}) {
  let heading = {x: 0, y: 1};

  function driveOneBlock() {
    const {isDriving, position} = settings.getState();
    if (isDriving) {
      const {x, y} = toGridPoint(position);
      const coordinate = toCoordinate({
        x: Math.round(x) + heading.x,
        y: Math.round(y) + heading.y,
      });
      settings.updateState({position: {...position, ...coordinate}});
    }
    if (Math.random() < TURN_PROBABILITY) {
      const sign = Math.random() < 0.5 ? 1 : -1;
      heading = {x: heading.y * sign, y: heading.x * sign};
    }
    clock.setTimeout(driveOneBlock, BLOCK_DURATION_MS);
  }

  clock.setTimeout(driveOneBlock, BLOCK_DURATION_MS);
}
