import {act, waitFor} from '@testing-library/react-native';
import {createTestContext} from '../../dev/testing/createTestContext';
import {renderSessionHook} from '../../dev/testing/renderSessionHook';
import {baseApi} from '../store/baseApi';
import {syncNow} from '../store/commands/queue';
import {useOnlineQuery} from './useOnlineQuery';

const {getTotal} = baseApi.injectEndpoints({
  endpoints: build => ({
    getTotal: build.query({query: () => ({url: '/total'})}),
  }),
}).endpoints;

let context;

const setServerTotal = total =>
  context.server.setRoute('GET /total', () => ({body: {total}}));

const countQueryRequests = () =>
  context.server.requests.filter(({path}) => path === '/total').length;

const announceChanges = () =>
  act(async () => {
    context.server.broadcast({type: 'changes'});
    await context.waitUntilIdle();
  });

/** Resolves once the hook shows a total of 1, which the server then raises to 2. */
async function renderLoadedQuery({isFocused, ...options} = {}) {
  setServerTotal(1);
  const result = await renderSessionHook(
    context,
    () => useOnlineQuery(getTotal, undefined, options),
    {isFocused},
  );
  await waitFor(() => expect(result.current.data).toEqual({total: 1}));
  setServerTotal(2);
  return result;
}

beforeEach(async () => {
  context = await createTestContext();
});

it('refetches after a changes message', async () => {
  const result = await renderLoadedQuery();

  await announceChanges();

  await waitFor(() => expect(result.current.data).toEqual({total: 2}));
});

describe('a second change within minRefetchIntervalMs', () => {
  let result;

  beforeEach(async () => {
    result = await renderLoadedQuery({minRefetchIntervalMs: 5000});
    await announceChanges();
    await waitFor(() => expect(result.current.data).toEqual({total: 2}));
    setServerTotal(3);
    await announceChanges();
  });

  it('sends no request before the interval ends', async () => {
    await act(() => context.clock.advance(4999));

    expect(countQueryRequests()).toBe(2);
  });

  it('is fetched when the interval ends', async () => {
    await act(() => context.clock.advance(5000));

    await waitFor(() => expect(result.current.data).toEqual({total: 3}));
  });
});

it('refetches after a replica reset', async () => {
  const result = await renderLoadedQuery();
  context.server.invalidateCursors();

  await announceChanges();

  await waitFor(() => expect(result.current.data).toEqual({total: 2}));
});

it('does not refetch for a screen that is not focused', async () => {
  await renderLoadedQuery({isFocused: false});

  await announceChanges();

  expect(countQueryRequests()).toBe(1);
});

it('does not refetch while the app is in the background', async () => {
  await renderLoadedQuery();
  await act(async () => context.adapters.appState.setActive(false));

  await act(() => context.dispatch(syncNow()));

  expect(countQueryRequests()).toBe(1);
});

describe('a refresh while offline', () => {
  let result;

  beforeEach(async () => {
    result = await renderLoadedQuery();
    context.server.setReachable(false);
    context.clock.setTime(Date.parse('2027-03-10T11:00:00Z'));
    await act(result.current.refresh);
    await waitFor(() => expect(result.current.isOffline).toBe(true));
  });

  it('keeps the last response', () => {
    expect(result.current.data).toEqual({total: 1});
  });

  it("keeps the last response's time", () => {
    expect(result.current.fetchedAt).toBeCloseTo(
      Date.parse('2027-03-10T10:00:00Z'),
      -3,
    );
  });
});
