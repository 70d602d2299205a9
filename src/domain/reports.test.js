import {calculateChange, rankUsers, sumByMonth} from './reports';

const USERS = [{id: 'ana'}, {id: 'luis'}, {id: 'maya'}];

const createFigures = overrides => ({
  netSales: 0,
  visitCount: 0,
  visitWithOrderCount: 0,
  attendance: {presentCount: 1, absentCount: 0},
  ...overrides,
});

const rankIds = (totalsByUserId, metric) =>
  rankUsers(USERS, totalsByUserId, metric).map(({id}) => id);

describe('calculateChange', () => {
  it.each([
    [108, 100, 0.08],
    [0, 100, -1],
    [50, 0, null],
    [50, -10, null],
  ])('of %d from %d is %s', (value, previousValue, expected) => {
    expect(calculateChange(value, previousValue)).toBe(expected);
  });
});

describe('rankUsers', () => {
  it('puts the highest value first', () => {
    const totals = {
      ana: createFigures({netSales: -5}),
      luis: createFigures({netSales: 20}),
      maya: createFigures(),
    };

    expect(rankIds(totals, 'netSales')).toEqual(['luis', 'maya', 'ana']);
  });

  it('puts a share of no visits after a share of zero', () => {
    const totals = {ana: createFigures(), luis: createFigures({visitCount: 2})};

    expect(rankIds(totals, 'orderShare')).toEqual(['luis', 'ana']);
  });

  it('keeps an absent user and omits one without any figure', () => {
    const totals = {
      ana: createFigures({attendance: {absentCount: 0}}),
      luis: createFigures({attendance: {absentCount: 1}}),
    };

    expect(rankIds(totals, 'netSales')).toEqual(['luis']);
  });
});

it('sums each month in decimal arithmetic', () => {
  const points = [
    {date: '2027-02-27', value: 0.1},
    {date: '2027-02-28', value: 0.2},
    {date: '2027-03-01', value: 5},
  ];

  expect(sumByMonth(points)).toEqual([
    {month: '2027-02', value: 0.3},
    {month: '2027-03', value: 5},
  ]);
});
