import {useAppTheme} from './useAppTheme';

const cache = new WeakMap();

/**
 * Returns `createStyles(theme)`, computed once for all instances of a component.
 *
 * @template Styles
 * @param {(theme: ReturnType<typeof useAppTheme>) => Styles} createStyles A module-level function.
 * @returns {Styles}
 */
export function useStyles(createStyles) {
  const theme = useAppTheme();
  if (cache.get(createStyles)?.theme !== theme) {
    cache.set(createStyles, {theme, styles: createStyles(theme)});
  }
  return cache.get(createStyles).styles;
}
