import Big from 'big.js';

import type {DecimalLimit} from '../config/fieldLimits';

export type DecimalError =
  'malformed' | 'negative' | 'ambiguous' | 'too_many_decimals' | 'too_large';

type DecimalResult = {value: Big} | {error: DecimalError};

// German and Swiss invoices write a whole amount as `12,-` or `12.–`.
const NO_CENTS_PATTERN = /([.,])[-–]{1,2}$/;
const UNGROUPED_PATTERN = /^(\d*)(?:[.,](\d*))?$/;
// The group separator repeats, and the decimal separator differs from it.
const GROUPED_PATTERN =
  /^([1-9]\d{0,2}([., '’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;

/**
 * Parses a non-negative number with a decimal comma or point and optional grouping.
 * A single separator, as in `1,234`, is never read as grouping.
 */
export function parseDecimal(
  input: string,
  limit: DecimalLimit,
): DecimalResult {
  // NFKC maps full-width digits and no-break spaces to their ASCII forms.
  const text = input.normalize('NFKC').trim().replace(NO_CENTS_PATTERN, '$1');
  if (/^[-−]/.test(text)) {
    return {error: 'negative'};
  }
  const ungroupedMatch = UNGROUPED_PATTERN.exec(text);
  const groupedMatch = GROUPED_PATTERN.exec(text);
  const match = ungroupedMatch ?? groupedMatch;
  if (!match || !/\d/.test(text)) {
    return {error: 'malformed'};
  }
  const integerDigits = (match[1] ?? '').replace(/\D/g, '');
  const fractionDigits = match.at(-1) ?? '';
  if (fractionDigits.length > limit.fractionDigits) {
    return {
      error: ungroupedMatch && groupedMatch ? 'ambiguous' : 'too_many_decimals',
    };
  }
  const value = new Big(`0${integerDigits}.${fractionDigits}0`);
  return value.gte(10 ** limit.integerDigits) ? {error: 'too_large'} : {value};
}
