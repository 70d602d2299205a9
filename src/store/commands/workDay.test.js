import {WORK_SCHEDULE} from '../../../dev/testing/companyRecords';
import {
  createOnDutyContext,
  parseTime,
  START_FIX,
} from '../../../dev/testing/createOnDutyContext';
import {createTestContext} from '../../../dev/testing/createTestContext';
import {listPointTimes} from '../../../dev/testing/trackingSteps';
import {MINUTE_MS, SECOND_MS} from '../../domain/time';
import {selectOwnWorkDays, selectWorkDayPoints} from '../selectors/workDay';
import {correctWorkDayEnd, endWorkDay, startWorkDay} from './workDay';

const startDay = context => context.dispatch(startWorkDay({fix: START_FIX}));

describe('startWorkDay', () => {
  it('starts a day offline, with its auto-end', async () => {
    const context = await createTestContext();
    await context.setOnline(false);

    await startDay(context);

    expect(context.select(selectOwnWorkDays)).toMatchObject([
      {
        date: '2027-03-10',
        status: 'onDuty',
        startAt: '2027-03-10T10:00:00.000Z',
        autoEndAt: '2027-03-10T17:30:00.000Z',
        startSelfieId: null,
      },
    ]);
  });

  it('rejects a start outside work hours', async () => {
    const context = await createTestContext({time: '2027-03-10T08:44:59Z'});

    await expect(startDay(context)).rejects.toMatchObject({
      code: 'outsideWorkHours',
    });
  });

  it('rejects a start after the day has ended', async () => {
    const context = await createOnDutyContext();
    await context.dispatch(endWorkDay());

    await expect(startDay(context)).rejects.toMatchObject({
      code: 'workDayExists',
    });
  });

  it.each([
    ['10:05:00', 'newSchedule'],
    ['10:05:01', WORK_SCHEDULE.id],
  ])(
    'at 10:00 with a new schedule effective at %s, names %s',
    async (time, expectedId) => {
      const effectiveFrom = `2027-03-10T${time}Z`;
      const workSchedule = [
        {...WORK_SCHEDULE, id: 'newSchedule', effectiveFrom},
      ];

      const context = await createOnDutyContext({records: {workSchedule}});

      expect(context.select(selectOwnWorkDays)).toMatchObject([
        {workScheduleId: expectedId},
      ]);
    },
  );

  it('dates overnight shifts by their start', async () => {
    const context = await createOnDutyContext({
      time: '2027-03-10T22:05:00Z',
      records: {
        workSchedule: [
          {...WORK_SCHEDULE, workStart: '22:00', workEnd: '06:00'},
        ],
      },
    });
    context.clock.setTime(Date.parse('2027-03-11T06:10:00Z'));
    await context.dispatch(endWorkDay());

    context.clock.setTime(Date.parse('2027-03-11T22:00:00Z'));
    await startDay(context);

    expect(context.select(selectOwnWorkDays)).toMatchObject([
      {date: '2027-03-11', status: 'onDuty'},
      {date: '2027-03-10', status: 'ended'},
    ]);
  });

  it('starts the next day offline after a day was left open', async () => {
    const context = await createOnDutyContext();
    await context.setOnline(false);

    context.clock.setTime(Date.parse('2027-03-11T09:00:00Z'));
    const workDayId = await startDay(context);
    await context.clock.advance(2 * MINUTE_MS);

    expect(context.select(selectWorkDayPoints, workDayId)).toMatchObject([
      {recordedAt: '2027-03-11T09:02:00.000Z'},
    ]);
  });
});

describe('endWorkDay', () => {
  it('records the position of the end', async () => {
    const context = await createOnDutyContext();
    context.adapters.location.setPosition({lat: 48.02, lng: 11});

    await context.dispatch(endWorkDay());

    expect(context.select(selectOwnWorkDays)).toMatchObject([
      {status: 'ended', endLat: 48.02, endLng: 11},
    ]);
  });

  it('works without a fix', async () => {
    const context = await createOnDutyContext();
    context.adapters.location.setPosition(null);

    await Promise.all([
      context.dispatch(endWorkDay()),
      context.clock.advance(5 * SECOND_MS),
    ]);

    expect(context.select(selectOwnWorkDays)).toMatchObject([
      {status: 'ended', endLat: null},
    ]);
  });

  it('ends at the last point when the clock has moved back', async () => {
    const context = await createOnDutyContext();
    await context.clock.advance(5 * MINUTE_MS);
    context.clock.setTime(parseTime('09:00'));

    await context.dispatch(endWorkDay());

    expect(context.select(selectOwnWorkDays)).toMatchObject([
      {endAt: '2027-03-10T10:04:00.000Z'},
    ]);
  });
});

describe('correctWorkDayEnd', () => {
  it("erases the phone's points after the stated end", async () => {
    const context = await createOnDutyContext({time: '2027-03-10T17:10:00Z'});
    await context.clock.advance(30 * MINUTE_MS);

    await context.dispatch(
      correctWorkDayEnd(context.workDayId, parseTime('17:13')),
    );

    expect(
      context.select(selectWorkDayPoints, context.workDayId),
    ).toMatchObject([{recordedAt: '2027-03-10T17:12:00.000Z'}]);
  });

  it('never sends the queued points after the stated end', async () => {
    const context = await createOnDutyContext({time: '2027-03-10T17:10:00Z'});
    await context.setOnline(false);
    await context.clock.advance(30 * MINUTE_MS);
    await context.dispatch(
      correctWorkDayEnd(context.workDayId, parseTime('17:14')),
    );

    await context.setOnline(true);

    expect(listPointTimes(context)).toEqual(['17:12:00', '17:14:00']);
  });
});
