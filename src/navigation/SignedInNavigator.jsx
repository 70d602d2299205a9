import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {ScreenBannerContext} from '../components';
import {OfflineBanner} from '../components/sync/OfflineBanner';
import {ROUTES} from '../constants/routes';
import {FormattersProvider} from '../providers/FormattersProvider';
import {useLandingRoute} from '../providers/LandingRouteProvider';
import {AccessDeniedScreen} from '../screens/system/AccessDeniedScreen';
import {
  selectCompany,
  selectCurrentUser,
  selectTimeZone,
} from '../store/selectors/session';
import {createSignedInLinking} from './linking';
import {canOpenRoute} from './menus';
import {signedInRoutes} from './routes';
import {Stack, StackContainer} from './StackContainer';
import {TabNavigator} from './TabNavigator';

const createLandingState = name =>
  name ? {index: 1, routes: [{name: ROUTES.tabs}, {name}]} : undefined;

/**
 * Every route is on the stack, tabs included, so that any screen can navigate to
 * any other by its name, whatever the role's tabs are.
 */
export function SignedInNavigator() {
  const {landingRouteName, setLandingRouteName} = useLandingRoute();
  const role = useSelector(state => selectCurrentUser(state).role);
  const {currency} = useSelector(selectCompany);
  const timeZone = useSelector(selectTimeZone);
  const linking = useMemo(
    () => createSignedInLinking(signedInRoutes, role),
    [role],
  );

  return (
    <FormattersProvider timeZone={timeZone} currency={currency}>
      <ScreenBannerContext value={<OfflineBanner />}>
        <StackContainer
          linking={linking}
          initialState={createLandingState(landingRouteName)}
          onReady={() => setLandingRouteName(null)}>
          <Stack.Screen name={ROUTES.tabs}>
            {() => <TabNavigator routes={signedInRoutes} role={role} />}
          </Stack.Screen>
          {signedInRoutes.map(route => (
            <Stack.Screen
              key={route.name}
              name={route.name}
              getComponent={() =>
                canOpenRoute(route, role)
                  ? route.getComponent()
                  : AccessDeniedScreen
              }
            />
          ))}
        </StackContainer>
      </ScreenBannerContext>
    </FormattersProvider>
  );
}
