export function applyDeletionRequestCommand(
  request,
  {action, ...fields},
  {userId},
) {
  if (action === 'create') {
    return (
      request ?? {
        ...fields,
        userId,
        status: 'open',
        completedAt: null,
        completedById: null,
      }
    );
  }
  return request?.status === 'open'
    ? {...request, ...fields, status: 'done', completedById: userId}
    : request;
}
