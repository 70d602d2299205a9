/** Returns a function that calls `listener` only when its argument changes. */
export function skipRepeatedValues(listener) {
  let previousValue;
  return value => {
    if (value !== previousValue) {
      previousValue = value;
      listener(value);
    }
  };
}
