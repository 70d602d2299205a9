import {v5 as uuidv5} from 'uuid';
import {toTimestamp} from '../../../src/domain/time';
import {planSelfie} from '../selfies';

const OUTCOME_NOTES = [
  'Restocked the cooler',
  'Counted stock and rotated the shelves',
  'Owner wants to try the new iced tea',
  'Agreed on a second display by the till',
  'Put up the new price list',
  'Asked for deliveries before 10:00',
  'Collected the empty crates',
  'Left samples with the manager',
];

/** Is derived, so that other seeds can name the visit of a stop. */
export function createVisitId(day, stop) {
  return uuidv5(stop.client.id, day.workDayId);
}

function planVisit(day, stop) {
  const {client, position, arrivalMs, departureMs} = stop;
  const id = createVisitId(day, stop);
  const photo = planSelfie(day);
  const accuracyM = day.random.getInteger(6, 20);
  const checkIn = {
    action: 'checkIn',
    id,
    clientId: client.id,
    workDayId: day.workDayId,
    checkInAt: toTimestamp(arrivalMs),
    checkInLat: position.lat,
    checkInLng: position.lng,
    checkInSelfieId: photo.id,
    accuracyM,
  };
  const checkOut = {
    action: 'checkOut',
    id,
    checkOutAt: toTimestamp(departureMs),
    checkOutLat: position.lat,
    checkOutLng: position.lng,
    outcomeNote: day.random.pickItem(OUTCOME_NOTES),
    accuracyM,
  };
  return [
    {timeMs: arrivalMs, entity: 'visit', payload: checkIn, photo},
    {timeMs: departureMs, entity: 'visit', payload: checkOut},
  ];
}

export const visitsSeed = {
  planDay: day => day.stops.flatMap(stop => planVisit(day, stop)),
};
