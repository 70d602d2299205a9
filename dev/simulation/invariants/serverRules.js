import {sortBy} from '../../../src/domain/sorting';
import {isWithinDay, listTransfers} from './tracks';

const NO_STOP_POSITION = {
  lat: null,
  lng: null,
  locatedAt: null,
  mocked: false,
  distanceM: null,
};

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

/** The transfer with the latest time stands, whatever the order of arrival. */
function keepLatestTransfer(itemLog, workDay) {
  const transfers = sortBy(
    listTransfers(itemLog, workDay),
    transfer => transfer.timeMs,
  );
  const {trackingDeviceId} = transfers.at(-1) ?? workDay;
  return {...workDay, trackingDeviceId};
}

/** Applies the rules that the app's command functions leave to the server. */
export function applyServerRules(itemLog, recordsByEntity, entity, record) {
  switch (entity) {
    case 'dispatch':
      return removeOffDutyPositions(recordsByEntity.workDay ?? [], record);
    case 'visitPlan':
      return removeArchivedClients(itemLog, record);
    case 'workDay':
      return keepLatestTransfer(itemLog, record);
    default:
      return record;
  }
}
