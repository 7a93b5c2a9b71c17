import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';

import type {Contract} from '../api/types';
import {parseDateOnly} from './dateOnly';
import type {DateOnly} from './dateOnly';

const EXPIRY_WARNING_DAYS = 60;

type Term = Pick<Contract, 'startDate' | 'endDate'>;

/** A contract counts as ended from its end date on, so that End contract takes effect at once. */
export function hasContractEnded({endDate}: Term, today: DateOnly): boolean {
  return endDate !== null && endDate <= today;
}

/** Returns the number of days left if the contract ends soon, and null otherwise. */
export function getDaysUntilExpiry(
  {endDate}: Term,
  today: DateOnly,
): number | null {
  if (endDate === null) {
    return null;
  }
  const dayCount = differenceInCalendarDays(
    parseDateOnly(endDate),
    parseDateOnly(today),
  );
  return dayCount > 0 && dayCount <= EXPIRY_WARNING_DAYS ? dayCount : null;
}

/** Returns the date that End contract sets. It cannot precede the start date. */
export function getEarliestEndDate(
  {startDate}: Term,
  today: DateOnly,
): DateOnly {
  return startDate > today ? startDate : today;
}
