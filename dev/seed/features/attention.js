import {DAY_MS, toTimeMs, toTimestamp} from '../../../src/domain/time';

async function listOldFlags({members, nowMs}) {
  const {groups} = await members.daniel.get('/attention');
  return groups
    .flatMap(group => group.items)
    .filter(item => item.isDismissible && item.kind !== 'overdueTask')
    .filter(item => nowMs - toTimeMs(item.occurredAt) > DAY_MS);
}

export const attentionSeed = {
  /** The supervisors have reviewed every flag that is over a day old. */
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
