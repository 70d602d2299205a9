import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useAppTheme} from '../hooks/useAppTheme';

export const Stack = createNativeStackNavigator();

/** A themed navigation container around one stack. Screens draw their own headers. */
export function StackContainer({children, ...containerProps}) {
  const {colors, isDark, isMotionReduced} = useAppTheme();
  const theme = {
    ...DefaultTheme,
    dark: isDark,
    colors: {
      ...DefaultTheme.colors,
      background: colors.page,
      card: colors.card,
    },
  };

  return (
    <NavigationContainer theme={theme} {...containerProps}>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          animation: isMotionReduced ? 'none' : 'default',
        }}>
        {children}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
