import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {differenceInMinutes} from 'date-fns/differenceInMinutes';
import {format} from 'date-fns/format';
import {isSameMonth} from 'date-fns/isSameMonth';
import {isSameYear} from 'date-fns/isSameYear';

import {parseDateOnly} from '../domain/dateOnly';
import type {DateOnly} from '../domain/dateOnly';

/** An RFC 3339 timestamp, or milliseconds since the epoch. */
type Instant = string | number;

const MINUTES_PER_HOUR = 60;
const RECENT_DAY_NAMES = ['Today', 'Yesterday'];

/** `1 Nov 2026` */
export function formatDateOnly(value: DateOnly): string {
  return format(parseDateOnly(value), 'd MMM yyyy');
}

/** `1–31 Dec 2026`, `1 Dec 2026 – 9 Jan 2027` or `From 1 Dec 2026`. Empty without either bound. */
export function formatDateRange(
  from: DateOnly | null,
  to: DateOnly | null,
): string {
  if (!from) {
    return to ? `Until ${formatDateOnly(to)}` : '';
  }
  if (!to) {
    return `From ${formatDateOnly(from)}`;
  }
  if (from === to) {
    return formatDateOnly(from);
  }
  return isSameMonth(parseDateOnly(from), parseDateOnly(to))
    ? `${parseDateOnly(from).getDate()}–${formatDateOnly(to)}`
    : `${formatDateOnly(from)} – ${formatDateOnly(to)}`;
}

/** `09:08` */
export function formatTime(instant: Instant): string {
  return format(instant, 'HH:mm');
}

/** `Today`, `Yesterday`, `8 Jan` or `8 Jan 2026` */
export function formatDay(instant: Instant, now = Date.now()): string {
  return (
    RECENT_DAY_NAMES[differenceInCalendarDays(now, instant)] ??
    format(instant, isSameYear(instant, now) ? 'd MMM' : 'd MMM yyyy')
  );
}

/** `Today, 09:08` or `8 Jan, 16:20` */
export function formatDateTime(instant: Instant, now = Date.now()): string {
  return `${formatDay(instant, now)}, ${formatTime(instant)}`;
}

function formatElapsedTime(
  instant: Instant,
  now: number,
  suffix: string,
): string {
  const minuteCount = differenceInMinutes(now, instant);
  const hourCount = Math.floor(minuteCount / MINUTES_PER_HOUR);
  const dayCount = differenceInCalendarDays(now, instant);
  // A negative count means that the device's clock is behind the server's.
  if (minuteCount < 1) {
    return 'just now';
  }
  if (hourCount < 1) {
    return `${minuteCount} min${suffix}`;
  }
  if (dayCount === 0 || hourCount < 12) {
    return `${hourCount} h${suffix}`;
  }
  if (dayCount === 1) {
    return 'yesterday';
  }
  return dayCount < 7 ? `${dayCount} days${suffix}` : formatDay(instant, now);
}

/** For a list row: `4 min`, `3 h`, `yesterday`, `2 days` or `8 Jan`. */
export function formatAge(instant: Instant, now = Date.now()): string {
  return formatElapsedTime(instant, now, '');
}

/** For a sentence: `4 min ago`, `yesterday` or `8 Jan`. */
export function formatRelativeTime(instant: Instant, now = Date.now()): string {
  return formatElapsedTime(instant, now, ' ago');
}
