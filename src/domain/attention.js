/** @typedef {import('../api/schema').components['schemas']['AttentionGroup']} AttentionGroup */

/**
 * Also removes the groups that this leaves empty.
 *
 * @param {AttentionGroup[]} groups
 */
export function removeDismissedItems(groups, dismissalsById) {
  return groups
    .map(group => ({
      ...group,
      items: group.items.filter(({id}) => !dismissalsById[id]?.isDismissed),
    }))
    .filter(group => countItems([group]) > 0);
}

/** Includes the items that the server omitted. */
export function countItems(groups) {
  return groups.reduce(
    (count, group) => count + group.items.length + group.omittedCount,
    0,
  );
}

/** Takes one item of each kind first, so that no kind hides the others. */
export function listTopItems(groups, maxCount) {
  const firstItems = groups.flatMap(({items}) => items.slice(0, 1));
  const otherItems = groups.flatMap(({items}) => items.slice(1));
  return [...firstItems, ...otherItems].slice(0, maxCount);
}
