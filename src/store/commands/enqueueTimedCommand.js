import {toTimeMs, toTimestamp} from '../../domain/time';
import {selectActiveWorkDay, selectLastPointMs} from '../selectors/workDay';
import {enqueueCommandWithPhoto} from './photo';

/**
 * Returns the current time as a command's event time. In case the clock moved
 * back, it is at least `earliestInstant` and, on duty, the last point.
 */
export const getEventTimestamp =
  earliestInstant =>
  (_dispatch, getState, {adapters}) => {
    const timeMs = adapters.clock.getTime();
    const workDay = selectActiveWorkDay(getState(), timeMs);
    const lastPointMs = workDay ? selectLastPointMs(getState(), workDay) : 0;
    return toTimestamp(
      Math.max(timeMs, lastPointMs, toTimeMs(earliestInstant ?? 0)),
    );
  };

/**
 * Queues `payload` with its event time in the field `timeField`.
 *
 * @param {object} [options]
 * @param {import('../../domain/time').Instant} [options.earliestInstant]
 * @param {import('./photo').CapturedPhoto | null} [options.photo]
 * @param {object} [options.context]
 */
export const enqueueTimedCommand =
  (entity, timeField, payload, {earliestInstant, photo, context} = {}) =>
  dispatch => {
    const eventTime = dispatch(getEventTimestamp(earliestInstant));
    return dispatch(
      enqueueCommandWithPhoto(
        entity,
        {...payload, [timeField]: eventTime},
        {photo, context},
      ),
    );
  };
