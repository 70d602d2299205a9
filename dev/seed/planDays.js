import {v5 as uuidv5} from 'uuid';
import {
  getIsoWeekday,
  MINUTE_MS,
  resolveLocalTime,
  SECOND_MS,
} from '../../src/domain/time';
import {createWorkDayId} from '../../src/domain/workDay';
import {getWorkWindow} from '../../src/domain/workWindow';
import {createRandom} from './createRandom';
import {FEATURE_SEEDS} from './features';
import {hasTimeOff} from './features/leave';
import {listWeekdayClients, planItinerary} from './planItinerary';

const ABSENCE_PROBABILITY = 0.04;
const LATE_START_PROBABILITY = 0.1;

/**
 * @typedef {object} PlannedCommand
 * @property {number} timeMs It is sent once this time has passed.
 * @property {string} entity
 * @property {object} payload
 * @property {object} [actor] The member who sends it; by default the day's.
 * @property {{id: string, kind: string, fileName?: string}} [photo] Uploaded
 *   after the command.
 */

function planDay(company, member, date) {
  const random = createRandom(`${member.email}:${date}`);
  const {shiftStartMs, latestStartMs} = getWorkWindow(company.schedule, date);
  const delayMinutes = random.isBelow(LATE_START_PROBABILITY)
    ? random.getInteger(18, 40)
    : random.getInteger(-10, 10);
  const startMs =
    shiftStartMs +
    delayMinutes * MINUTE_MS +
    random.getInteger(0, 59) * SECOND_MS;
  const {stops, track} = planItinerary({
    clients: listWeekdayClients(
      company.records.client,
      member,
      getIsoWeekday(date),
    ),
    territory: member.territory,
    startMs,
    latestEndMs: latestStartMs,
    random,
  });

  return {
    member,
    manager: company.members[member.managerKey],
    date,
    isToday: date === company.today,
    workDayId: createWorkDayId(member.id, date),
    startMs,
    endMs: track.at(-1).timeMs,
    stops,
    track,
  };
}

/** Ids are deterministic, so a command that is sent again changes nothing. */
function planCommands(company, day) {
  return Object.entries(FEATURE_SEEDS)
    .flatMap(([name, seed]) => {
      const random = createRandom(`${day.workDayId}:${name}`);
      return seed.planDay?.({...day, random}, company) ?? [];
    })
    .map(command => ({
      id: uuidv5(JSON.stringify(command.payload), day.workDayId),
      actor: day.member,
      ...command,
    }))
    .sort((a, b) => a.timeMs - b.timeMs);
}

function isWorking(company, member, date) {
  if (hasTimeOff(company, member, date)) {
    return false;
  }
  return date === company.today
    ? !member.isOffDutyToday
    : !createRandom(`${member.email}:${date}:absence`).isBelow(
        ABSENCE_PROBABILITY,
      );
}

/** @returns {PlannedCommand[][]} One list for each employee at work on `date`. */
export function planDays(company, date) {
  return Object.values(company.members)
    .filter(member => member.territory && isWorking(company, member, date))
    .map(member => {
      const day = planDay(company, member, date);
      const signalLossMs =
        day.isToday && member.signalLossTime
          ? resolveLocalTime(date, member.signalLossTime, company.timeZone)
          : Infinity;
      return planCommands(company, day).filter(
        ({timeMs}) => timeMs < signalLossMs,
      );
    });
}
