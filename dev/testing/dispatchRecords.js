export function createStopRecord(overrides) {
  return {
    seq: 1,
    clientId: 'client1',
    state: 'pending',
    arrivedAt: null,
    deliveredAt: null,
    skippedAt: null,
    skipReason: null,
    lat: null,
    lng: null,
    locatedAt: null,
    mocked: false,
    distanceM: null,
    ...overrides,
  };
}

/**
 * A dispatch that `manager` planned for `employee` on the test clock's date. Each
 * of `stops` overrides a pending stop at `client<seq>`.
 */
export function createDispatchRecord({stops = [{}, {}], ...overrides} = {}) {
  return {
    id: 'dispatch',
    assigneeId: 'employee',
    createdById: 'manager',
    date: '2027-03-10',
    note: null,
    status: 'planned',
    stops: stops.map((stop, index) =>
      createStopRecord({
        seq: index + 1,
        clientId: `client${index + 1}`,
        ...stop,
      }),
    ),
    createdAt: '2027-03-10T08:00:00Z',
    startedAt: null,
    completedAt: null,
    cancelledAt: null,
    cancelledById: null,
    cancelReason: null,
    workedAfterCancellation: false,
    ...overrides,
  };
}
