import {setTimeout} from 'node:timers/promises';
import {getLocalDate} from '../../src/domain/time';
import {createServerClock} from '../api/createServerClock';
import {planDays} from './planDays';
import {sendPlannedCommands} from './sendPlannedCommands';

const POLL_INTERVAL_MS = 2000;

/** Resolves to the commands that remain to be sent. */
async function sendDueCommands(commands, nowMs) {
  try {
    await sendPlannedCommands(commands.filter(({timeMs}) => timeMs <= nowMs));
  } catch (error) {
    // Expected after someone changes this employee's records in the preview.
    const {actor} = commands.at(-1);
    console.log(`Skipped part of ${actor.name}'s day: ${error.message}`);
  }
  return commands.filter(({timeMs}) => timeMs > nowMs);
}

/** Sends the staff's commands as the server's clock reaches them, forever. */
export async function simulateStaff(apiUrl, company) {
  const serverClock = createServerClock(apiUrl);
  let plannedDate = company.today;
  let days = planDays(company, plannedDate);

  while (true) {
    const nowMs = await serverClock.getTime();
    const today = getLocalDate(nowMs, company.timeZone);
    days = await Promise.all(
      days.map(commands => sendDueCommands(commands, nowMs)),
    );
    if (today > plannedDate) {
      plannedDate = today;
      days = planDays({...company, today}, today);
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
}
