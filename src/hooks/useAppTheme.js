import {useTheme} from 'react-native-paper';

/** @returns {ReturnType<typeof import('../theme/createTheme').createTheme>} */
export function useAppTheme() {
  return useTheme();
}
