import {toTimestamp} from '../../../src/domain/time';

// After a slow seed every position is stale, and the oldest `noLocation` item is
// the one that the sample company must keep.
async function listOldFlags({members}) {
  const {groups} = await members.daniel.get('/attention');
  return groups
    .filter(group => group.kind !== 'noLocation')
    .flatMap(group => group.items.slice(1))
    .filter(item => item.isDismissible);
}

export const attentionSeed = {
  /** The supervisors have reviewed all but the latest flag of each kind. */
  async completeHistory(company) {
    // A response has a limited number of items of each kind.
    let flags = await listOldFlags(company);
    while (flags.length > 0) {
      await company.members.daniel.sendCommands(
        flags.map(({id, userId}) => ({
          entity: 'attentionItem',
          payload: {
            action: 'dismiss',
            id,
            userId,
            dismissedAt: toTimestamp(company.nowMs),
          },
        })),
      );
      flags = await listOldFlags(company);
    }
  },
};
