import {createTestContext} from '../../../dev/testing/createTestContext';
import {selectCurrentSchedule} from '../selectors/session';
import {createWorkSchedule} from './workSchedule';

test("a new schedule is current even when the phone's clock precedes the previous one", async () => {
  const context = await createTestContext({
    role: 'admin',
    time: '2027-01-04T07:00:00Z',
  });
  await context.setOnline(false);

  await context.dispatch(
    createWorkSchedule({
      workStart: '07:00',
      workEnd: '15:00',
      timeZone: 'UTC',
      workingDays: [1],
    }),
  );

  expect(context.select(selectCurrentSchedule).workStart).toBe('07:00');
});
