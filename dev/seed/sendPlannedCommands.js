import {toTimestamp} from '../../src/domain/time';

const isLocationPoint = command => command.entity === 'locationPoint';

function splitByActor(commands) {
  const batches = [];
  for (const command of commands) {
    if (batches.at(-1)?.[0].actor === command.actor) {
      batches.at(-1).push(command);
    } else {
      batches.push([command]);
    }
  }
  return batches;
}

/** @param {import('./planDays').PlannedCommand[]} commands Of one work day. */
export async function sendPlannedCommands(commands) {
  // The server inserts consecutive location points in one statement.
  const orderedCommands = [
    ...commands.filter(command => !isLocationPoint(command)),
    ...commands.filter(isLocationPoint),
  ];
  for (const batch of splitByActor(orderedCommands)) {
    await batch[0].actor.sendCommands(batch);
  }
  for (const {actor, photo, timeMs} of commands) {
    if (photo) {
      await actor.uploadPhoto({takenAt: toTimestamp(timeMs), ...photo});
    }
  }
}
