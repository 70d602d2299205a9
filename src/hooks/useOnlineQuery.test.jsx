import {NavigationContext} from '@react-navigation/native';
import {act, renderHook, waitFor} from '@testing-library/react-native';
import {createTestContext} from '../../dev/testing/createTestContext';
import {ApplicationProvider} from '../providers/ApplicationProvider';
import {SessionProvider} from '../providers/SessionProvider';
import {baseApi} from '../store/baseApi';
import {syncNow} from '../store/commands/queue';
import {useOnlineQuery} from './useOnlineQuery';

const {getTotal} = baseApi.injectEndpoints({
  endpoints: build => ({
    getTotal: build.query({query: () => ({url: '/total'})}),
  }),
}).endpoints;

let context;
let unmountHook;

const setServerTotal = total =>
  context.server.setRoute('GET /total', () => ({body: {total}}));

const announceChanges = () =>
  act(async () => {
    context.server.broadcast({type: 'changes'});
    await context.waitUntilIdle();
  });

/** Resolves once the hook shows a total of 1, which the server then raises to 2. */
async function renderLoadedQuery({isFocused = true, ...options} = {}) {
  const navigation = {isFocused: () => isFocused, addListener: () => () => {}};
  const wrapper = ({children}) => (
    <ApplicationProvider
      adapters={context.adapters}
      application={context.application}>
      <SessionProvider session={context.session}>
        <NavigationContext value={navigation}>{children}</NavigationContext>
      </SessionProvider>
    </ApplicationProvider>
  );
  setServerTotal(1);
  const {result, unmount} = renderHook(
    () => useOnlineQuery(getTotal, undefined, options),
    {
      wrapper,
    },
  );
  unmountHook = unmount;
  await waitFor(() => expect(result.current.data).toEqual({total: 1}));
  setServerTotal(2);
  return result;
}

beforeEach(async () => {
  context = await createTestContext();
});

afterEach(async () => {
  unmountHook();
  await context.session.dispose();
});

it('refetches after a changes message', async () => {
  const result = await renderLoadedQuery();

  await announceChanges();

  await waitFor(() => expect(result.current.data).toEqual({total: 2}));
});

it('defers a second refetch to the end of minRefetchIntervalMs', async () => {
  const result = await renderLoadedQuery({minRefetchIntervalMs: 5000});
  await announceChanges();
  await waitFor(() => expect(result.current.data).toEqual({total: 2}));
  setServerTotal(3);

  await announceChanges();
  expect(context.server.requests.at(-1).path).toBe('/changes');
  await act(() => context.clock.advance(5000));

  await waitFor(() => expect(result.current.data).toEqual({total: 3}));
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

  expect(context.server.requests.at(-1).path).toBe('/changes');
});

it('does not refetch while the app is in the background', async () => {
  await renderLoadedQuery();
  await act(async () => context.adapters.appState.setActive(false));

  await act(() => context.dispatch(syncNow()));

  expect(context.server.requests.at(-1).path).toBe('/changes');
});

it('keeps the last response and its time while offline', async () => {
  const result = await renderLoadedQuery();
  context.server.setReachable(false);
  context.clock.setTime(Date.parse('2027-03-10T11:00:00Z'));

  await act(result.current.refresh);

  await waitFor(() => expect(result.current.isOffline).toBe(true));
  expect(result.current.data).toEqual({total: 1});
  expect(result.current.fetchedAt).toBeCloseTo(
    Date.parse('2027-03-10T10:00:00Z'),
    -5,
  );
});
