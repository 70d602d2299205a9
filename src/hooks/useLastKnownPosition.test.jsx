import {act} from '@testing-library/react-native';
import {
  createOnDutyContext,
  START_FIX,
} from '../../dev/testing/createOnDutyContext';
import {renderSessionHook} from '../../dev/testing/renderSessionHook';
import {MINUTE_MS} from '../domain/time';
import {endWorkDay, startWorkDay} from '../store/commands/workDay';
import {useClientSearch} from './useClientSearch';
import {useSampledPosition} from './useSampledPosition';

const useSearchPosition = () => useClientSearch([], '').position;

describe.each([
  ['useClientSearch', useSearchPosition],
  ['useSampledPosition', useSampledPosition],
])('the position of %s', (_name, usePosition) => {
  let context;
  let result;

  // On duty at latitude 48.
  beforeEach(async () => {
    context = await createOnDutyContext();
    result = await renderSessionHook(context, usePosition);
  });

  it('is the current fix', () => {
    expect(result.current).toMatchObject({lat: 48});
  });

  it('follows the user', async () => {
    await act(async () => {
      context.adapters.location.setPosition({lat: 48.01, lng: 11});
      await context.clock.advance(2 * MINUTE_MS);
    });

    expect(result.current).toMatchObject({lat: 48.01});
  });

  it('is null off duty', async () => {
    await act(() => context.dispatch(endWorkDay()));

    expect(result.current).toBeNull();
  });

  it("is not the previous day's fix while there is no signal", async () => {
    await act(() => context.dispatch(endWorkDay()));
    context.adapters.location.setPosition(null);
    context.clock.setTime(Date.parse('2027-03-11T09:00:00Z'));

    await act(() => context.dispatch(startWorkDay({fix: START_FIX})));

    expect(result.current).toBeNull();
  });
});
