import {useMemo} from 'react';
import {createSignedOutLinking} from './linking';
import {Stack, StackContainer} from './StackContainer';

/** The screens before a session starts. Without `initialState`, the first of `routes` opens. */
export function SignedOutNavigator({routes, initialState}) {
  const linking = useMemo(() => createSignedOutLinking(routes), [routes]);
  return (
    <StackContainer linking={linking} initialState={initialState}>
      {routes.map(({name, getComponent}) => (
        <Stack.Screen key={name} name={name} getComponent={getComponent} />
      ))}
    </StackContainer>
  );
}
