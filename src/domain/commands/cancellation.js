export const NO_CANCELLATION = {
  cancelledAt: null,
  cancelledById: null,
  cancelReason: null,
};

/** Work on a task or dispatch, queued before its cancellation arrived, overrides it, as on the server. */
export function clearCancellation(record) {
  return record.status === 'cancelled'
    ? {...record, ...NO_CANCELLATION, workedAfterCancellation: true}
    : record;
}
