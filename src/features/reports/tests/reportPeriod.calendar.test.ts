import { addPeriods, formatPeriodCode, formatPeriodName, getPeriod } from '../domain/reportPeriod';

test.each([
  ['month', '2027-03-01', '2027-03-01', '2027-03-31'],
  ['month', '2028-02-29', '2028-02-01', '2028-02-29'],
  ['quarter', '2027-03-31', '2027-01-01', '2027-03-31'],
  ['quarter', '2027-11-07', '2027-10-01', '2027-12-31'],
  ['year', '2027-12-31', '2027-01-01', '2027-12-31'],
] as const)('the %s of %s runs from %s to %s', (unit, date, start, end) => {
  expect(getPeriod(unit, date)).toEqual({ unit, start, end });
});

test.each([
  ['2027-03-31', 'month', -1, '2027-02-28'],
  ['2027-01-15', 'quarter', -1, '2026-10-15'],
  ['2028-02-29', 'year', 1, '2029-02-28'],
] as const)('%s shifted by %s × %d is %s', (date, unit, count, expectedDate) => {
  expect(addPeriods(date, unit, count)).toBe(expectedDate);
});

test.each([
  ['month', 'August 2027', '2027-08'],
  ['quarter', 'Q3 2027', '2027-Q3'],
  ['year', '2027', '2027'],
] as const)('a %s is named %j, and %j in a file name', (unit, expectedName, expectedCode) => {
  const period = getPeriod(unit, '2027-08-01');

  expect([formatPeriodName(period, 'en-US'), formatPeriodCode(period)]).toEqual([
    expectedName,
    expectedCode,
  ]);
});
