import {
  createOnDutyContext,
  parseTime,
} from '../../../dev/testing/createOnDutyContext';
import {selectRecord} from '../selectors/records';
import {explainRecord} from './explanation';

let context;

beforeEach(async () => {
  context = await createOnDutyContext();
});

const getWorkDay = () =>
  context.select(selectRecord, 'workDay', context.workDayId);
const explainDay = text =>
  context.dispatch(explainRecord('workDay', getWorkDay(), text));

it('keeps an explanation written offline across a restart', async () => {
  await context.setOnline(false);
  await explainDay('Flat tyre');

  await context.restart();

  expect(getWorkDay().explanation).toBe('Flat tyre');
});

it('removes the explanation for blank text', async () => {
  await explainDay('Flat tyre');

  await explainDay(' ');

  expect(context.server.getRecords('workDay')).toMatchObject([
    {explanation: null},
  ]);
});

it('replaces an explanation after the clock has moved back', async () => {
  context.clock.setTime(parseTime('11:00'));
  await explainDay('Flat tyre');
  context.clock.setTime(parseTime('10:30'));

  await explainDay('Flat battery');

  expect(getWorkDay().explanation).toBe('Flat battery');
});
