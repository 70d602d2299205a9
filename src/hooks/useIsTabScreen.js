import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext} from 'react';

/** Whether the screen is shown as a tab, rather than pushed on the stack. */
export function useIsTabScreen() {
  return useContext(BottomTabBarHeightContext) !== undefined;
}
