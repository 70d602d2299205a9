import {applyVisitCommand} from './visit';

const CONTEXT = {userId: 'user-1', date: '2027-03-10', distanceM: 500};
const CHECK_IN = {
  action: 'checkIn',
  id: 'visit-1',
  checkInAt: '2027-03-10T10:00:00Z',
};
const CHECK_OUT = {
  action: 'checkOut',
  id: 'visit-1',
  checkOutAt: '2027-03-10T10:20:00Z',
  outcomeNote: 'Restocked',
};

const openVisit = applyVisitCommand(undefined, CHECK_IN, CONTEXT);
const closedVisit = applyVisitCommand(openVisit, CHECK_OUT, CONTEXT);

const createAutoClosedVisit = checkOutAt => ({
  ...openVisit,
  status: 'closed',
  autoClosed: true,
  checkOutAt,
});

describe('checkIn', () => {
  it('opens a visit with its distance and flag', () => {
    expect(openVisit).toMatchObject({
      status: 'open',
      distanceM: 500,
      awayFromClient: true,
    });
  });

  it('does not reopen a confirmed visit', () => {
    expect(applyVisitCommand(closedVisit, CHECK_IN, CONTEXT)).toBe(closedVisit);
  });
});

describe('checkOut', () => {
  it('closes the visit with its outcome', () => {
    expect(closedVisit).toMatchObject({
      status: 'closed',
      checkOutAt: '2027-03-10T10:20:00Z',
      outcomeNote: 'Restocked',
    });
  });

  it('replaces a later auto-close', () => {
    const visit = createAutoClosedVisit('2027-03-10T17:30:00Z');

    expect(applyVisitCommand(visit, CHECK_OUT, CONTEXT)).toEqual(closedVisit);
  });

  it('adds only its outcome to an earlier auto-close', () => {
    const visit = createAutoClosedVisit('2027-03-10T10:10:00Z');

    expect(applyVisitCommand(visit, CHECK_OUT, CONTEXT)).toEqual({
      ...visit,
      outcomeNote: 'Restocked',
    });
  });

  it('leaves a manual check-out unchanged', () => {
    const payload = {...CHECK_OUT, checkOutAt: '2027-03-10T10:05:00Z'};

    expect(applyVisitCommand(closedVisit, payload, CONTEXT)).toBe(closedVisit);
  });
});
