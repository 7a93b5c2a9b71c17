import {addDays} from 'date-fns/addDays';
import {formatISO} from 'date-fns/formatISO';
import {isValid} from 'date-fns/isValid';
import {parseISO} from 'date-fns/parseISO';
import {startOfDay} from 'date-fns/startOfDay';

/** A calendar day as `YYYY-MM-DD`. Values sort and compare as strings. */
export type DateOnly = string;

interface InstantRange {
  /** Inclusive. */
  start?: Date;
  /** Exclusive. */
  end?: Date;
}

/** Returns the day of `date` in the device's time zone. */
export function toDateOnly(date: Date): DateOnly {
  return formatISO(date, {representation: 'date'});
}

/** Returns the start of the day in the device's time zone. `new Date(value)` would use UTC. */
export function parseDateOnly(value: DateOnly): Date {
  return parseISO(value);
}

export function isDateOnly(value: string): boolean {
  return /^\d{4}-\d{2}-\d{2}$/.test(value) && isValid(parseDateOnly(value));
}

/** Converts an inclusive range of days in the device's time zone to instants. */
export function getLocalDayRange(
  from: DateOnly | null,
  to: DateOnly | null,
): InstantRange {
  return {
    start: from ? parseDateOnly(from) : undefined,
    end: to ? startOfDay(addDays(parseDateOnly(to), 1)) : undefined,
  };
}
