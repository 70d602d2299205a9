import {v7 as uuidv7} from 'uuid';
import {toTimeMs, toTimestamp} from '../../domain/time';
import {selectCurrentSchedule} from '../selectors/session';
import {enqueueCommand} from './enqueueCommand';

export const createWorkSchedule =
  settings =>
  (dispatch, getState, {adapters}) => {
    // The new schedule must sort after the current one even if the phone's clock is behind.
    const {effectiveFrom} = selectCurrentSchedule(getState());
    const effectiveFromMs = Math.max(
      adapters.clock.getTime(),
      toTimeMs(effectiveFrom) + 1,
    );
    return dispatch(
      enqueueCommand(
        'workSchedule',
        {
          action: 'create',
          id: uuidv7(),
          ...settings,
        },
        {context: {effectiveFrom: toTimestamp(effectiveFromMs)}},
      ),
    );
  };
