import {SECOND_MS} from '../../domain/time';
import {selectActiveWorkDay} from '../selectors/workDay';

const OPTIONAL_FIX_TIMEOUT_MS = 5 * SECOND_MS;

/**
 * Resolves to the position that a command carries: null without a fix, and
 * null off duty, when the location is not read at all.
 */
export const getDutyPosition =
  () =>
  async (_dispatch, getState, {adapters, getCurrentFix}) => {
    const isOnDuty = () =>
      selectActiveWorkDay(getState(), adapters.clock.getTime()) !== null;
    if (!isOnDuty()) {
      return null;
    }
    const fix = await getCurrentFix({timeoutMs: OPTIONAL_FIX_TIMEOUT_MS});
    if (!fix || !isOnDuty()) {
      return null;
    }
    const {lat, lng, accuracyM, mocked} = fix;
    return {lat, lng, accuracyM, mocked};
  };
