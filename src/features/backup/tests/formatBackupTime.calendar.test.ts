import { formatBackupTime } from '../domain/formatBackupTime';

test.each([
  ['2027-03-10T00:05', 'Last backup today at 12:05 AM'],
  ['2027-03-09T23:55', 'Last backup yesterday at 11:55 PM'],
  ['2027-03-01T08:12', 'Last backup Mar 1 at 8:12 AM'],
  ['2026-12-31T08:12', 'Last backup Dec 31, 2026 at 8:12 AM'],
])('a backup at %s local time reads "%s"', (localTime, expected) => {
  const text = formatBackupTime(new Date(localTime).toISOString(), '2027-03-10', 'en-US');

  expect(text.replace(/\s/g, ' ')).toBe(expected);
});
