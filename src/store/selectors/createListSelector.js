import {createSelector} from '@reduxjs/toolkit';

/**
 * Like `createSelector` for an array, but returns the previous array when the
 * new one has the same elements, so that its readers do not recompute.
 */
export function createListSelector(
  inputSelectors,
  computeList,
  isSameElement = Object.is,
) {
  const resultEqualityCheck = (previousList, list) =>
    previousList.length === list.length &&
    list.every((element, index) => isSameElement(element, previousList[index]));

  return createSelector(inputSelectors, computeList, {
    memoizeOptions: {resultEqualityCheck},
  });
}
