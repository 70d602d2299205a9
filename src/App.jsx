import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {ErrorBoundary} from './components';
import {RootNavigator} from './navigation/RootNavigator';
import {ApplicationProvider} from './providers/ApplicationProvider';
import {FormattersProvider} from './providers/FormattersProvider';
import {LandingRouteProvider} from './providers/LandingRouteProvider';
import {LanguageProvider} from './providers/LanguageProvider';
import {SnackbarProvider} from './providers/SnackbarProvider';
import {ThemeProvider} from './providers/ThemeProvider';

/**
 * @param {object} props
 * @param {import('./native/adapterTypes').Adapters} props.adapters
 * @param {ReturnType<typeof import('./session/createApplication').createApplication>} props.application
 */
export function App({adapters, application}) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ApplicationProvider adapters={adapters} application={application}>
          <LanguageProvider>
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
          </LanguageProvider>
        </ApplicationProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
