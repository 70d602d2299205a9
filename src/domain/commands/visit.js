import {canCloseVisitAt, isAwayFromClient} from '../visit';
import {applyExplanation} from './explanation';

function applyCheckIn(fields, {userId, date, distanceM}) {
  return {
    mocked: false,
    note: null,
    ...fields,
    userId,
    date,
    distanceM,
    awayFromClient: isAwayFromClient(distanceM),
    checkOutAt: null,
    checkOutLat: null,
    checkOutLng: null,
    outcomeNote: null,
    status: 'open',
    autoClosed: false,
  };
}

function applyCheckOut(visit, fields) {
  const {checkOutAt, checkOutLat = null, checkOutLng = null} = fields;
  const outcomeNote = fields.outcomeNote ?? visit.outcomeNote;
  if (canCloseVisitAt(visit, checkOutAt)) {
    return {
      ...visit,
      status: 'closed',
      autoClosed: false,
      checkOutAt,
      checkOutLat,
      checkOutLng,
      outcomeNote,
    };
  }
  // A check-out dated after the auto-close adds only its note.
  return visit.autoClosed ? {...visit, outcomeNote} : visit;
}

const TRANSITIONS = {checkOut: applyCheckOut, explain: applyExplanation};

/** A check-in's `context` has the `date` and `distanceM` that the phone derived. */
export function applyVisitCommand(visit, {action, ...fields}, context) {
  if (action === 'checkIn') {
    return visit ?? applyCheckIn(fields, context);
  }
  return visit && TRANSITIONS[action](visit, fields);
}
