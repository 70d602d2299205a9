import * as yup from 'yup';
import {getLocalTime} from '../time';
import {resolveEndTimeMs} from '../workDay';

/** @param {{earliestMs: number, latestMs: number, timeZone: string}} bounds */
export function createDayEndSchema(bounds) {
  return yup.object({
    endTime: yup.string().test({
      name: 'withinWorkDay',
      message: 'workDay:validation.endOutOfRange',
      params: {
        earliest: getLocalTime(bounds.earliestMs, bounds.timeZone),
        latest: getLocalTime(bounds.latestMs, bounds.timeZone),
      },
      test: endTime => resolveEndTimeMs(endTime, bounds) !== null,
    }),
  });
}
