import {resolvePeriod, setRangeEnd, setRangeStart} from './reportPeriod';

const listBounds = ({from, to, previousFrom, previousTo}) => [
  `${from}..${to}`,
  `${previousFrom}..${previousTo}`,
];

describe('resolvePeriod', () => {
  it('compares today with yesterday', () => {
    const period = resolvePeriod({type: 'today'}, '2027-03-01');

    expect(listBounds(period)).toEqual([
      '2027-03-01..2027-03-01',
      '2027-02-28..2027-02-28',
    ]);
  });

  it('ends 7 days today', () => {
    const period = resolvePeriod({type: 'week'}, '2027-03-17');

    expect(listBounds(period)).toEqual([
      '2027-03-11..2027-03-17',
      '2027-03-04..2027-03-10',
    ]);
  });

  it('compares an unfinished month with the same days of the month before', () => {
    const period = resolvePeriod(
      {type: 'month', month: '2027-03'},
      '2027-03-17',
    );

    expect(listBounds(period)).toEqual([
      '2027-03-01..2027-03-17',
      '2027-02-01..2027-02-17',
    ]);
  });

  it('ends the previous period with a shorter month', () => {
    const period = resolvePeriod(
      {type: 'month', month: '2027-03'},
      '2027-03-30',
    );

    expect(period.previousTo).toBe('2027-02-28');
  });

  it('compares a finished month with the whole month before', () => {
    const period = resolvePeriod(
      {type: 'month', month: '2027-02'},
      '2027-03-17',
    );

    expect(listBounds(period)).toEqual([
      '2027-02-01..2027-02-28',
      '2027-01-01..2027-01-31',
    ]);
  });

  it('compares a range with as many days before it', () => {
    const range = {from: '2027-03-08', to: '2027-03-10'};

    const period = resolvePeriod({type: 'custom', range}, '2027-03-17');

    expect(listBounds(period)).toEqual([
      '2027-03-08..2027-03-10',
      '2027-03-05..2027-03-07',
    ]);
  });
});

describe('editing a range', () => {
  const range = {from: '2027-03-08', to: '2027-03-10'};

  it('moves the end to a later start', () => {
    expect(setRangeStart(range, '2027-03-12').to).toBe('2027-03-12');
  });

  it('moves the start to an earlier end', () => {
    expect(setRangeEnd(range, '2027-03-01').from).toBe('2027-03-01');
  });

  it('limits the range to 366 days', () => {
    expect(setRangeStart(range, '2026-01-01').to).toBe('2027-01-01');
  });
});
