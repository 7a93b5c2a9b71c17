import type Big from 'big.js';
import {z} from 'zod';

import {DECIMAL_LIMITS} from '../config/fieldLimits';
import type {DecimalLimit, TextLimit} from '../config/fieldLimits';
import {formatQuantity} from '../utils/money';
import {isDateOnly} from './dateOnly';
import {parseDecimal} from './decimalInput';
import type {DecimalError} from './decimalInput';
import {countCodePoints} from './text';

type Field<Output, Input = Output> = z.ZodType<Output, Input>;

function describeMinLength(min: number): string {
  return min > 1 ? `Enter at least ${min} characters.` : 'Fill in this field.';
}

/** Trimmed text whose length in code points is within `limit`. */
export function createTextField(
  {min, max}: TextLimit,
  tooShortMessage = describeMinLength(min),
): Field<string> {
  return z
    .string()
    .trim()
    .superRefine((text, context) => {
      const length = countCodePoints(text);
      if (length < min) {
        context.addIssue({code: 'custom', message: tooShortMessage});
      } else if (length > max) {
        context.addIssue({
          code: 'custom',
          message: `Use at most ${max} characters. This has ${length}.`,
        });
      }
    });
}

/** Parses blank text to null, and any other text with `field`. */
function allowBlank(field: Field<string>): Field<string | null, string> {
  return z
    .string()
    .transform(text => text.trim() || null)
    .pipe(field.nullable());
}

export function createOptionalTextField(
  limit: TextLimit,
): Field<string | null, string> {
  return allowBlank(createTextField(limit));
}

function removeSeparator(text: string): string {
  return text.replace(/[.,]/, '');
}

function describeDecimalError(
  error: DecimalError,
  text: string,
  {integerDigits, fractionDigits}: DecimalLimit,
): string {
  switch (error) {
    case 'malformed':
      return 'Enter only a number, such as 12.50.';
    case 'negative':
      return 'This cannot be negative.';
    case 'ambiguous':
      return `${text} is unclear. Write ${removeSeparator(text)}, or use at most ${fractionDigits} decimals.`;
    case 'too_many_decimals':
      return `Use at most ${fractionDigits} decimals.`;
    case 'too_large':
      return `Use at most ${integerDigits} digits before the decimals.`;
  }
}

function createDecimalField(
  limit: DecimalLimit,
  requiredMessage: string,
): Field<Big, string> {
  return z
    .string()
    .trim()
    .min(1, requiredMessage)
    .transform((text, context) => {
      const result = parseDecimal(text, limit);
      if ('error' in result) {
        context.addIssue(describeDecimalError(result.error, text, limit));
        return z.NEVER;
      }
      return result.value;
    });
}

/** Parses a price as people type it to the API's form, such as `1234.50`. */
export function createPriceField(): Field<string> {
  return createDecimalField(DECIMAL_LIMITS.Price, 'Enter a price.').transform(
    price => price.toFixed(DECIMAL_LIMITS.Price.fractionDigits),
  );
}

export function createOptionalPriceField(): Field<string | null, string> {
  return allowBlank(createPriceField());
}

/** Whether `text` would parse as three decimals although `locale` writes thousands that way, as German does `1.000`. */
function isAmbiguousQuantity(text: string, locale?: string): boolean {
  return (
    /^\d+[.,]\d{3}$/.test(text) &&
    formatQuantity(removeSeparator(text), locale) === text
  );
}

/** `locale` defaults to the device's. */
export function createQuantityField(locale?: string): Field<string> {
  return z
    .string()
    .trim()
    .superRefine((text, context) => {
      if (isAmbiguousQuantity(text, locale)) {
        const fraction = formatQuantity(text.replace(',', '.'), locale);
        context.addIssue(
          `${text} is unclear. Write ${removeSeparator(text)} or ${fraction}.`,
        );
      }
    })
    .pipe(createDecimalField(DECIMAL_LIMITS.Quantity, 'Enter a quantity.'))
    .transform(quantity => quantity.toFixed())
    .refine(quantity => quantity !== '0', 'Enter more than 0.');
}

/** The ID of a record that must be chosen. The form holds null until it is. */
export function createReferenceField(
  requiredMessage: string,
): Field<string, string | null> {
  return z.string().nullable().pipe(z.string(requiredMessage));
}

export function createOptionalReferenceField(): Field<string | null> {
  return z.string().nullable();
}

export function createOptionalDateField(): Field<string | null> {
  return z.string().refine(isDateOnly, 'Choose a valid date.').nullable();
}

export function createDateField(
  requiredMessage: string,
): Field<string, string | null> {
  return createOptionalDateField().pipe(z.string(requiredMessage));
}

export function createCurrencyField(): Field<string> {
  return z.string().regex(/^[A-Z]{3}$/, 'Choose a currency.');
}
