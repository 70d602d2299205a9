import {ROUTES} from '../constants/routes';
import {useApplicationState} from '../providers/ApplicationProvider';
import {SessionProvider} from '../providers/SessionProvider';
import {InitialDownloadGate} from '../screens/sync/InitialDownloadGate';
import {LaunchScreen} from '../screens/system/LaunchScreen';
import {StorageErrorScreen} from '../screens/system/StorageErrorScreen';
import {authRoutes, onboardingRoutes} from './routes/auth';
import {SignedInNavigator} from './SignedInNavigator';
import {SignedOutNavigator} from './SignedOutNavigator';

// A user whom the server signed out skips the welcome screen and reads the reason.
const SIGN_IN_STATE = {routes: [{name: ROUTES.signIn}]};

export function RootNavigator() {
  const {status, session, signOutReason} = useApplicationState();

  switch (status) {
    case 'signedIn':
      return (
        <SessionProvider session={session}>
          <InitialDownloadGate>
            <SignedInNavigator />
          </InitialDownloadGate>
        </SessionProvider>
      );
    case 'needsCompany':
      return <SignedOutNavigator key={status} routes={onboardingRoutes} />;
    case 'signedOut':
      return (
        <SignedOutNavigator
          key={status}
          routes={authRoutes}
          initialState={signOutReason ? SIGN_IN_STATE : undefined}
        />
      );
    case 'unavailable':
      return <StorageErrorScreen />;
    default:
      return <LaunchScreen />;
  }
}
