export const NO_CANCELLATION = {
  cancelledAt: null,
  cancelledById: null,
  cancelReason: null,
};

export function applyCancellation(
  record,
  {cancelledAt, reason = null},
  {userId},
) {
  return {
    ...record,
    status: 'cancelled',
    cancelledAt,
    cancelledById: userId,
    cancelReason: reason,
  };
}

/** Work on a task or dispatch, queued before its cancellation arrived, overrides it, as on the server. */
export function clearCancellation(record) {
  return record.status === 'cancelled'
    ? {...record, ...NO_CANCELLATION, workedAfterCancellation: true}
    : record;
}
