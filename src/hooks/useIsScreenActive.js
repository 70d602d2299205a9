import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useAdapters} from '../providers/ApplicationProvider';

/** Whether the screen is focused and the app is in the foreground. */
export function useIsScreenActive() {
  const {appState} = useAdapters();
  const isFocused = useIsFocused();
  const [isAppActive, setIsAppActive] = useState(true);

  useEffect(() => appState.subscribe(setIsAppActive), [appState]);

  return isFocused && isAppActive;
}
