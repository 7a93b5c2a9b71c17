import {runInTimeZone} from '../../test/timeZone';
import {
  getLocalDayRange,
  isDateOnly,
  parseDateOnly,
  toDateOnly,
} from './dateOnly';

test.each(['America/Los_Angeles', 'Pacific/Auckland'])(
  'a date keeps its day through a date picker in %s',
  timeZone => {
    const date = runInTimeZone(timeZone, () =>
      toDateOnly(parseDateOnly('2026-11-01')),
    );

    expect(date).toBe('2026-11-01');
  },
);

test('a day that starts at 01:00 still ends at midnight', () => {
  const range = runInTimeZone('America/Santiago', () =>
    getLocalDayRange('2024-09-08', '2024-09-08'),
  );

  expect(range).toEqual({
    start: new Date('2024-09-08T04:00:00Z'),
    end: new Date('2024-09-09T03:00:00Z'),
  });
});

test.each(['2027-02-29', '2027-13-01', '20270101', ''])(
  'rejects "%s" as a date',
  value => {
    expect(isDateOnly(value)).toBe(false);
  },
);
