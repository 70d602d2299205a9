import {act, renderHook} from '@testing-library/react-native';
import {createTestContext} from '../../../dev/testing/createTestContext';
import {ApplicationProvider} from '../../providers/ApplicationProvider';
import {useSearchPreview} from './useSearchPreview';

const RESULTS = Array.from({length: 20}, (_, index) => index);

async function renderSearchPreview() {
  const {adapters, application, clock} = await createTestContext();
  const wrapper = ({children}) => (
    <ApplicationProvider adapters={adapters} application={application}>
      {children}
    </ApplicationProvider>
  );
  const {result, rerender} = renderHook(
    searchText => useSearchPreview(RESULTS, searchText),
    {wrapper, initialProps: ''},
  );
  const scrollToOffset = jest.fn();
  result.current.listProps.ref.current = {scrollToOffset};
  return {
    result,
    scrollToOffset,
    setSearchText: rerender,
    advanceClock: durationMs => act(() => clock.advance(durationMs)),
  };
}

it('shows only the first six results after a keystroke', async () => {
  const {result, setSearchText} = await renderSearchPreview();

  setSearchText('a');

  expect(result.current.visibleResults).toEqual([0, 1, 2, 3, 4, 5]);
});

it('shows all results once typing pauses', async () => {
  const {result, setSearchText, advanceClock} = await renderSearchPreview();
  setSearchText('a');

  await advanceClock(300);

  expect(result.current.visibleResults).toEqual(RESULTS);
});

it('restarts the pause at each keystroke', async () => {
  const {result, setSearchText, advanceClock} = await renderSearchPreview();
  setSearchText('a');
  await advanceClock(200);

  setSearchText('ab');
  await advanceClock(200);

  expect(result.current.isTruncated).toBe(true);
});

it('restarts the pause when a keystroke restores the earlier text', async () => {
  const {result, setSearchText, advanceClock} = await renderSearchPreview();
  setSearchText('a');
  await advanceClock(300);
  setSearchText('ab');

  setSearchText('a');

  expect(result.current.isTruncated).toBe(true);
});

it('shows all results without a pause once the search is cleared', async () => {
  const {result, setSearchText, advanceClock} = await renderSearchPreview();
  setSearchText('a');
  await advanceClock(300);

  setSearchText('');
  await advanceClock(0);

  expect(result.current.visibleResults).toEqual(RESULTS);
});

it('scrolls to the top at a keystroke', async () => {
  const {scrollToOffset, setSearchText} = await renderSearchPreview();

  setSearchText('a');

  expect(scrollToOffset).toHaveBeenCalledWith({offset: 0, animated: false});
});
