import assert from 'node:assert/strict';
import {COMMAND_FUNCTIONS} from '../../../src/domain/commands';
import {listPhotoIds} from '../../../src/domain/syncItems';
import {indexById} from '../createItemLog';
import {applyServerRules} from './serverRules';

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
          applyServerRules(
            itemLog,
            recordsByEntity,
            entity,
            expectedRecords[id],
          ),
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
