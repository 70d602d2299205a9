import {
  addDays,
  getIsoWeekday,
  MINUTE_MS,
  toTimestamp,
} from '../../../src/domain/time';

const CLIENT_TASKS = [
  {
    title: 'Set up the spring display',
    details:
      'The stand and posters are in your van. Ask for a spot near the door.',
    note: 'Display is up beside the entrance',
  },
  {
    title: 'Check the cooler',
    details: 'The owner says that it runs warm in the afternoon.',
    note: 'Cleaned the vents; it holds 4 °C now',
  },
  {
    title: 'Collect the signed contract',
    details: 'Both copies need the store stamp.',
    note: 'Signed and stamped',
  },
  {
    title: 'Record competitor prices',
    details: 'Sparkling water and iced tea, single bottles and packs.',
    note: 'Their iced tea is 10 cents cheaper',
  },
  {
    title: 'Run an iced tea tasting',
    details: 'Take two sample packs and paper cups.',
    note: 'Peach was the favorite',
  },
];

const OWN_TASK_TITLES = [
  'Return empty crates to the depot',
  'Pick up the new price lists',
  "Hand in this week's cheques",
  'Book the van service',
];

const CANCELLATION_PROBABILITY = 0.1;

function planCreation(day, actor, fields) {
  const timeMs = day.startMs - day.random.getInteger(5, 40) * MINUTE_MS;
  const payload = {
    action: 'create',
    id: day.random.createId(),
    assigneeId: day.member.id,
    createdAt: toTimestamp(timeMs),
    ...fields,
  };
  return {timeMs, entity: 'task', actor, payload};
}

function planWork(id, stop, note) {
  const startMs = stop.arrivalMs + MINUTE_MS;
  const endMs = stop.departureMs - MINUTE_MS;
  const start = {action: 'start', id, startedAt: toTimestamp(startMs)};
  const end = {action: 'end', id, endedAt: toTimestamp(endMs), note};
  return [
    {timeMs: startMs, entity: 'task', payload: start},
    {timeMs: endMs, entity: 'task', payload: end},
  ];
}

function planCancellation(id, day) {
  const payload = {
    action: 'cancel',
    id,
    cancelledAt: toTimestamp(day.startMs),
    reason: 'The client asked to move it to next month',
  };
  return {timeMs: day.startMs, entity: 'task', actor: day.manager, payload};
}

/** The manager assigns a task that the employee does during one of the day's visits. */
function planClientTask(day, stop) {
  const {title, details, note} = day.random.pickItem(CLIENT_TASKS);
  const creation = planCreation(day, day.manager, {
    title: `${title} at ${stop.client.name}`,
    details,
    dueDate: day.date,
  });
  const {id} = creation.payload;
  return day.random.isBelow(CANCELLATION_PROBABILITY)
    ? [creation, planCancellation(id, day)]
    : [creation, ...planWork(id, stop, note)];
}

/** A task that stays open. The one from yesterday is overdue for some employees. */
function planOwnTask(day) {
  return planCreation(day, day.member, {
    title: OWN_TASK_TITLES[getIsoWeekday(day.date) % OWN_TASK_TITLES.length],
    dueDate: addDays(day.date, day.random.getInteger(0, 3)),
  });
}

export const tasksSeed = {
  planDay(day, company) {
    const clientTasks = day.random
      .pickItems(day.stops, 2)
      .flatMap(stop => planClientTask(day, stop));
    const isRecent = day.date >= addDays(company.today, -1);
    return isRecent ? [...clientTasks, planOwnTask(day)] : clientTasks;
  },
};
