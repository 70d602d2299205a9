import {RefreshControl} from 'react-native';
import {useAppTheme} from './useAppTheme';
import {useAsyncAction} from './useAsyncAction';

/**
 * Returns the `refreshControl` of a scroll view, or undefined without `onRefresh`.
 *
 * @param {() => Promise<unknown>} [onRefresh]
 */
export function useRefreshControl(onRefresh) {
  const {colors} = useAppTheme();
  const {run, isRunning} = useAsyncAction(onRefresh);

  return (
    onRefresh && (
      <RefreshControl
        refreshing={isRunning}
        onRefresh={run}
        colors={[colors.link]}
        tintColor={colors.link}
        progressBackgroundColor={colors.card}
      />
    )
  );
}
