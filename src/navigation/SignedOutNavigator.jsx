import {createSignedOutLinking} from './linking';
import {authRoutes} from './routes/auth';
import {Stack, StackContainer} from './StackContainer';

const linking = createSignedOutLinking(authRoutes);

/** The screens before a session starts. The first of `authRoutes` opens first. */
export function SignedOutNavigator() {
  return (
    <StackContainer linking={linking}>
      {authRoutes.map(({name, component, options}) => (
        <Stack.Screen
          key={name}
          name={name}
          component={component}
          options={options}
        />
      ))}
    </StackContainer>
  );
}
