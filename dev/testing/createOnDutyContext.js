import {startWorkDay} from '../../src/store/commands/workDay';
import {createTestContext} from './createTestContext';

export const START_FIX = {lat: 48, lng: 11, accuracyM: 12, mocked: false};

/** Returns the instant of a UTC `HH:mm[:ss]` time on the test context's date. */
export const parseTime = time => Date.parse(`2027-03-10T${time}Z`);

/** A `createTestContext` whose user has started a day, by default at 10:00. */
export async function createOnDutyContext(options) {
  const context = await createTestContext(options);
  context.workDayId = await context.dispatch(startWorkDay({fix: START_FIX}));
  return context;
}
