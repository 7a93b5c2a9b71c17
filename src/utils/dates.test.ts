import {runInTimeZone} from '../../test/timeZone';
import {
  formatAge,
  formatDateOnly,
  formatDateRange,
  formatDateTime,
  formatRelativeTime,
} from './dates';

// Timestamps without an offset are in the local time zone.
const now = Date.parse('2027-01-09T09:12:00');

test.each(['America/Los_Angeles', 'Pacific/Auckland'])(
  'shows the same day for a date in %s',
  timeZone => {
    expect(runInTimeZone(timeZone, () => formatDateOnly('2026-11-01'))).toBe(
      '1 Nov 2026',
    );
  },
);

test.each([
  ['2026-12-01', '2026-12-31', '1–31 Dec 2026'],
  ['2026-12-01', '2027-01-09', '1 Dec 2026 – 9 Jan 2027'],
  ['2026-12-01', '2026-12-01', '1 Dec 2026'],
  ['2026-12-01', null, 'From 1 Dec 2026'],
  [null, '2026-12-01', 'Until 1 Dec 2026'],
])('formats the range from %s to %s', (from, to, expectedText) => {
  expect(formatDateRange(from, to)).toBe(expectedText);
});

test.each([
  ['2027-01-09T09:15:00', 'just now'],
  ['2027-01-09T09:08:00', '4 min ago'],
  ['2027-01-08T23:00:00', '10 h ago'],
  ['2027-01-08T16:20:00', 'yesterday'],
  ['2027-01-06T16:20:00', '3 days ago'],
  ['2027-01-02T16:20:00', '2 Jan'],
  ['2026-12-24T16:20:00', '24 Dec 2026'],
])('describes %s as "%s"', (timestamp, expectedText) => {
  expect(formatRelativeTime(timestamp, now)).toBe(expectedText);
});

test('an age has no suffix', () => {
  expect(formatAge('2027-01-09T09:08:00', now)).toBe('4 min');
});

test('a date and time names a recent day', () => {
  expect(formatDateTime('2027-01-09T09:08:00', now)).toBe('Today, 09:08');
});
