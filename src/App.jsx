import {useEffect} from 'react';
import {I18nextProvider} from 'react-i18next';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {ErrorBoundary} from './components';
import {i18n} from './i18n';
import {resetLaunchLink} from './navigation/linking';
import {RootNavigator} from './navigation/RootNavigator';
import {ApplicationProvider} from './providers/ApplicationProvider';
import {FormattersProvider} from './providers/FormattersProvider';
import {LandingRouteProvider} from './providers/LandingRouteProvider';
import {SnackbarProvider} from './providers/SnackbarProvider';
import {ThemeProvider} from './providers/ThemeProvider';

/**
 * @param {object} props
 * @param {import('./native/adapterTypes').Adapters} props.adapters
 * @param {ReturnType<typeof import('./session/createApplication').createApplication>} props.application
 */
export function App({adapters, application}) {
  useEffect(() => resetLaunchLink, []);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ApplicationProvider adapters={adapters} application={application}>
          <I18nextProvider i18n={i18n}>
            <FormattersProvider>
              <ThemeProvider>
                <SnackbarProvider>
                  <ErrorBoundary crashReporter={adapters.crashReporter}>
                    <LandingRouteProvider>
                      <RootNavigator />
                    </LandingRouteProvider>
                  </ErrorBoundary>
                </SnackbarProvider>
              </ThemeProvider>
            </FormattersProvider>
          </I18nextProvider>
        </ApplicationProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
