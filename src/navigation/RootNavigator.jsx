import {useApplicationState} from '../providers/ApplicationProvider';
import {SessionProvider} from '../providers/SessionProvider';
import {InitialDownloadGate} from '../screens/sync/InitialDownloadGate';
import {LaunchScreen} from '../screens/system/LaunchScreen';
import {StorageErrorScreen} from '../screens/system/StorageErrorScreen';
import {SignedInNavigator} from './SignedInNavigator';
import {SignedOutNavigator} from './SignedOutNavigator';

export function RootNavigator() {
  const {status, session} = useApplicationState();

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
    case 'signedOut':
      return <SignedOutNavigator />;
    case 'unavailable':
      return <StorageErrorScreen />;
    default:
      return <LaunchScreen />;
  }
}
