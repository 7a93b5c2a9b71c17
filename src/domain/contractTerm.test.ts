import {runInTimeZone} from '../../test/timeZone';
import {
  getDaysUntilExpiry,
  getEarliestEndDate,
  hasContractEnded,
} from './contractTerm';

const TODAY = '2027-03-20';
const startDate = '2026-01-01';

test.each([
  [null, false],
  ['2027-03-21', false],
  ['2027-03-20', true],
  ['2027-03-19', true],
])('a contract with end date %s has ended: %s', (endDate, expected) => {
  expect(hasContractEnded({startDate, endDate}, TODAY)).toBe(expected);
});

test.each([
  ['2027-03-20', null],
  ['2027-03-21', 1],
  ['2027-05-19', 60],
  ['2027-05-20', null],
])(
  'the expiry warning for end date %s counts %s days, across a clock change',
  (endDate, expected) => {
    expect(
      runInTimeZone('Europe/Berlin', () =>
        getDaysUntilExpiry({startDate, endDate}, TODAY),
      ),
    ).toBe(expected);
  },
);

test('ends a running contract today', () => {
  expect(getEarliestEndDate({startDate, endDate: null}, TODAY)).toBe(
    '2027-03-20',
  );
});

test('ends a future contract on its start date', () => {
  expect(
    getEarliestEndDate({startDate: '2027-06-01', endDate: null}, TODAY),
  ).toBe('2027-06-01');
});
