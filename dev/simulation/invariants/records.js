import assert from 'node:assert/strict';
import {COMMAND_FUNCTIONS} from '../../../src/domain/commands';
import {listPhotoIds} from '../../../src/domain/syncItems';
import {indexById} from '../createItemLog';
import {isWithinDay} from './tracks';

const INSTANT_PATTERN = /^\d{4}-\d\d-\d\dT/;

// Fields that depend on the server's time, counter or jobs. tracks.js checks the
// end of a work day.
const SERVER_FIELDS = ['version', 'updatedAt', 'postedVersion'];
const SERVER_FIELDS_BY_ENTITY = {
  company: ['currencyLocked'],
  user: ['leftOn', 'inactivePeriods'],
  visitPlan: ['effectiveFrom', 'previousClientIds'],
  workDay: ['status', 'endAt', 'endLat', 'endLng', 'hasClockSkew'],
  workSchedule: ['effectiveFrom'],
};

const AUTO_CLOSE_FIELDS = [
  'status',
  'autoClosed',
  'checkOutAt',
  'checkOutLat',
  'checkOutLng',
];

const NO_STOP_POSITION = {
  lat: null,
  lng: null,
  locatedAt: null,
  mocked: false,
  distanceM: null,
};

export const getOwnerId = record => record.userId ?? record.assigneeId;

/** Compares the fields that both values have, at any depth. */
function isMatch(actual, expected) {
  if (actual && expected && typeof expected === 'object') {
    return (
      actual.length === expected.length &&
      Object.keys(expected).every(
        key => !(key in actual) || isMatch(actual[key], expected[key]),
      )
    );
  }
  return INSTANT_PATTERN.test(expected)
    ? Date.parse(actual) === Date.parse(expected)
    : actual === expected;
}

function listUnpredictedFields(entity, record) {
  return [
    ...SERVER_FIELDS,
    ...(SERVER_FIELDS_BY_ENTITY[entity] ?? []),
    ...(record.autoClosed ? AUTO_CLOSE_FIELDS : []),
  ];
}

/** A plan loses each client that is archived when the plan is set, or afterwards. */
function removeArchivedClients({appliedItems}, plan) {
  const setIndex = appliedItems.findLastIndex(
    item => item.payload.id === plan.id,
  );
  const listArchiveActions = (items, clientId) =>
    items
      .filter(({payload}) => payload.id === clientId)
      .map(({payload}) => payload.action)
      .filter(action => action === 'archive' || action === 'restore');
  const isRemoved = clientId =>
    listArchiveActions(appliedItems.slice(0, setIndex), clientId).at(-1) ===
      'archive' ||
    listArchiveActions(appliedItems.slice(setIndex), clientId).includes(
      'archive',
    );
  return {...plan, clientIds: plan.clientIds.filter(id => !isRemoved(id))};
}

/** A stop loses its position when a late end puts that time off duty. */
function removeOffDutyPositions(workDays, dispatch) {
  const isLocatedOnDuty = stop =>
    workDays.some(
      workDay =>
        workDay.userId === dispatch.assigneeId &&
        isWithinDay({recordedAt: stop.locatedAt}, workDay),
    );
  const stops = dispatch.stops.map(stop =>
    stop.locatedAt && !isLocatedOnDuty(stop)
      ? {...stop, ...NO_STOP_POSITION}
      : stop,
  );
  return {...dispatch, stops};
}

/** Applies the changes that only the server derives from other entities. */
function applyCascades(itemLog, recordsByEntity, entity, record) {
  switch (entity) {
    case 'dispatch':
      return removeOffDutyPositions(recordsByEntity.workDay ?? [], record);
    case 'visitPlan':
      return removeArchivedClients(itemLog, record);
    default:
      return record;
  }
}

function checkFields(entity, record, expectedRecord) {
  const ignoredFields = listUnpredictedFields(entity, record);
  for (const [field, expected] of Object.entries(expectedRecord)) {
    assert(
      ignoredFields.includes(field) || isMatch(record, {[field]: expected}),
      `${entity} ${record.id}: ${field} must be ${JSON.stringify(expected)}, got ${JSON.stringify(record[field])}`,
    );
  }
}

/** The server holds exactly the records that result from applying each item once. */
export function checkRecords(itemLog, recordsByEntity) {
  for (const entity of Object.keys(COMMAND_FUNCTIONS)) {
    const expectedRecords = itemLog.predictRecords(entity);
    const records = indexById(recordsByEntity[entity]);
    for (const id of Object.keys({...expectedRecords, ...records})) {
      assert(records[id], `the server has lost ${entity} ${id}`);
      assert(expectedRecords[id], `no applied item created ${entity} ${id}`);
      if (!itemLog.isErased(getOwnerId(records[id]) ?? id)) {
        checkFields(
          entity,
          records[id],
          applyCascades(itemLog, recordsByEntity, entity, expectedRecords[id]),
        );
      }
    }
  }
}

/** The server has the file of every photo that an applied item references. */
export async function checkPhotos({admin, itemLog}) {
  const photoIds = itemLog.appliedItems
    .filter(item => !itemLog.isErased(item.context.userId))
    .flatMap(item => listPhotoIds(item.payload));
  await Promise.all(photoIds.map(id => admin.get(`/photos/${id}`)));
}
