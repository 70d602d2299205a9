import {useEffect, useMemo, useState} from 'react';
import {
  AccessibilityInfo,
  Appearance,
  StatusBar,
  useColorScheme,
} from 'react-native';
import {PaperProvider} from 'react-native-paper';
import {createTheme} from '../theme/createTheme';
import {useApplicationState} from './ApplicationProvider';

function useIsMotionReduced() {
  const [isMotionReduced, setIsMotionReduced] = useState(false);

  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsMotionReduced,
    );
    return () => subscription.remove();
  }, []);

  return isMotionReduced;
}

export function ThemeProvider({children}) {
  const {theme: preferredScheme} = useApplicationState().preferences;
  const systemScheme = useColorScheme();
  const isMotionReduced = useIsMotionReduced();
  const scheme = preferredScheme === 'system' ? systemScheme : preferredScheme;
  const isDark = scheme === 'dark';
  const theme = useMemo(
    () => createTheme({isDark, isMotionReduced}),
    [isDark, isMotionReduced],
  );

  // Native dialogs, pickers and the keyboard take their colours from Appearance.
  useEffect(() => {
    Appearance.setColorScheme(
      preferredScheme === 'system' ? 'unspecified' : preferredScheme,
    );
  }, [preferredScheme]);

  return (
    <PaperProvider theme={theme}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </PaperProvider>
  );
}
