/* global jest */
import {act, render} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {App} from '../../src/App';

// Without metrics the provider waits for a native layout event.
const SAFE_AREA_METRICS = {
  frame: {x: 0, y: 0, width: 390, height: 844},
  insets: {top: 44, right: 0, bottom: 16, left: 0},
};

/** Renders the whole app as on iOS, for a context from `createTestContext`. */
export async function renderApp({adapters, application, waitUntilIdle}) {
  const addLinkListener = jest
    .spyOn(Linking, 'addEventListener')
    .mockReturnValue({remove() {}});
  render(
    <SafeAreaProvider initialMetrics={SAFE_AREA_METRICS}>
      <App adapters={adapters} application={application} />
    </SafeAreaProvider>,
  );
  await act(waitUntilIdle);

  async function openLink(url) {
    const [, handleLink] = addLinkListener.mock.lastCall;
    await act(async () => handleLink({url}));
  }
  return {openLink};
}
