import {useSelector} from 'react-redux';

/** Like `useSelector`, but keeps its last value, and causes no render, while `isPaused`. */
export function usePausedSelector(selector, {isPaused}) {
  return useSelector(
    selector,
    (previousValue, value) => isPaused || previousValue === value,
  );
}
