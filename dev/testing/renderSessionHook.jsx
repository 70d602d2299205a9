import {NavigationContext} from '@react-navigation/native';
import {act, renderHook} from '@testing-library/react-native';
import {ApplicationProvider} from '../../src/providers/ApplicationProvider';
import {SessionProvider} from '../../src/providers/SessionProvider';

/** Renders `useHook` as a screen of the test context's user would. Resolves to its `result`. */
export async function renderSessionHook(
  {adapters, application, session, waitUntilIdle},
  useHook,
  {isFocused = true} = {},
) {
  const navigation = {isFocused: () => isFocused, addListener: () => () => {}};
  const wrapper = ({children}) => (
    <ApplicationProvider adapters={adapters} application={application}>
      <SessionProvider session={session}>
        <NavigationContext value={navigation}>{children}</NavigationContext>
      </SessionProvider>
    </ApplicationProvider>
  );
  const {result} = renderHook(useHook, {wrapper});
  await act(waitUntilIdle);
  return result;
}
