import {
  createOnDutyContext,
  parseTime,
} from '../../../dev/testing/createOnDutyContext';
import {createTestContext} from '../../../dev/testing/createTestContext';
import {SECOND_MS} from '../../domain/time';
import {getDutyPosition} from './dutyPosition';

it('does not read the location off duty', async () => {
  const context = await createTestContext();
  const watchPosition = jest.spyOn(context.adapters.location, 'watchPosition');

  expect(await context.dispatch(getDutyPosition())).toBeNull();
  expect(watchPosition).not.toHaveBeenCalled();
});

it('drops a fix that arrives after the auto-end', async () => {
  const context = await createOnDutyContext();
  context.adapters.location.setFirstFixDelay(4 * SECOND_MS);
  context.clock.setTime(parseTime('17:29:58'));

  const position = context.dispatch(getDutyPosition());
  await context.clock.advance(4 * SECOND_MS);

  expect(await position).toBeNull();
});
