import fc from 'fast-check';
import type {z} from 'zod';

import {TEXT_LIMITS} from '../config/fieldLimits';
import {formatAmount, formatPriceInput} from '../utils/money';
import {
  createDateField,
  createOptionalPriceField,
  createOptionalTextField,
  createPriceField,
  createQuantityField,
  createReferenceField,
  createTextField,
} from './fields';

function getMessage(field: z.ZodType, input: unknown): string | undefined {
  return field.safeParse(input).error?.issues[0]?.message;
}

describe('a text field', () => {
  const titleField = createTextField(TEXT_LIMITS.TicketTitle);

  test.each(['ж', '🔌'])('counts %s as one character', character => {
    expect(titleField.safeParse(character.repeat(120)).success).toBe(true);
  });

  test('names the limit and the length of text that is too long', () => {
    expect(getMessage(titleField, 'a'.repeat(121))).toBe(
      'Use at most 120 characters. This has 121.',
    );
  });

  test('counts after trimming', () => {
    expect(getMessage(titleField, ' ab ')).toBe('Enter at least 3 characters.');
  });

  test.each(['Voltage <200 V, load >80', "R&D's plotter", 'UPS 🔋 beeping'])(
    'leaves "%s" unchanged',
    title => {
      expect(titleField.parse(title)).toBe(title);
    },
  );

  test('parses blank optional text to null', () => {
    expect(
      createOptionalTextField(TEXT_LIMITS.ShortText).parse(' '),
    ).toBeNull();
  });
});

describe('a price field', () => {
  const priceField = createPriceField();

  test.each([
    ['18,40', '18.40'],
    [' 12.5 ', '12.50'],
    ['.5', '0.50'],
    ['5,', '5.00'],
    ['007', '7.00'],
    ['1.234,50', '1234.50'],
    ['1,234.50', '1234.50'],
    ['1,234,567', '1234567.00'],
    ['1 234', '1234.00'],
    ['1\u202f234,50', '1234.50'],
    ["1'234.50", '1234.50'],
    ['１２．５', '12.50'],
    ['999999999.99', '999999999.99'],
  ])('parses "%s" to %s', (input, expectedPrice) => {
    expect(priceField.parse(input)).toBe(expectedPrice);
  });

  test.each([
    ['', 'Enter a price.'],
    ['1,234', '1,234 is unclear. Write 1234, or use at most 2 decimals.'],
    ['1.200', '1.200 is unclear. Write 1200, or use at most 2 decimals.'],
    ['0,125', 'Use at most 2 decimals.'],
    ['-5', 'This cannot be negative.'],
    ['1000000000', 'Use at most 9 digits before the decimals.'],
    ['$12', 'Enter only a number, such as 12.50.'],
    ['1e3', 'Enter only a number, such as 12.50.'],
    ['1,234,50', 'Enter only a number, such as 12.50.'],
    ['12 50', 'Enter only a number, such as 12.50.'],
    ['.', 'Enter only a number, such as 12.50.'],
  ])('rejects "%s" and names the cause', (input, expectedMessage) => {
    expect(getMessage(priceField, input)).toBe(expectedMessage);
  });

  test.each(['en-US', 'de-DE'])(
    'keeps a price above 1,000 when a form is saved in %s',
    locale => {
      expect(priceField.parse(formatPriceInput('2349.90', locale))).toBe(
        '2349.90',
      );
    },
  );

  test('parses any displayed amount to the same price', () => {
    const prices = fc.stringMatching(/^[1-9]\d{0,8}\.\d{2}$/);
    const locales = fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH');

    fc.assert(
      fc.property(prices, locales, (price, locale) => {
        expect(priceField.parse(formatAmount(price, locale))).toBe(price);
      }),
      {seed: 1},
    );
  });

  test('gives any input either a message or a price that the API accepts', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^[\d.,' e-]{0,14}$/), input => {
        const {data: price, error} = priceField.safeParse(input);

        expect(price ?? error?.issues[0]?.message).toMatch(
          /^\d{1,9}\.\d{2}$| .+\.$/,
        );
      }),
      {seed: 1, numRuns: 2000},
    );
  });

  test.each([
    ['12,-', '12.00'],
    ['1.234,–', '1234.00'],
  ])('parses the whole amount "%s" to %s', (input, expectedPrice) => {
    expect(createPriceField().parse(input)).toBe(expectedPrice);
  });

  test('parses a blank optional price to null', () => {
    expect(createOptionalPriceField().parse('')).toBeNull();
  });
});

describe('a quantity field', () => {
  const quantityField = createQuantityField('de-DE');

  test.each([
    ['1,5', '1.5'],
    ['1,234', '1.234'],
    ['2,000', '2'],
    ['0.125', '0.125'],
    ['1.000,5', '1000.5'],
  ])('parses "%s" to %s', (input, expectedQuantity) => {
    expect(quantityField.parse(input)).toBe(expectedQuantity);
  });

  test.each([
    ['de-DE', '1.000', '1.000 is unclear. Write 1000 or 1.'],
    ['en-US', '2,500', '2,500 is unclear. Write 2500 or 2.5.'],
  ])(
    'in %s, rejects the thousands form "%s"',
    (locale, input, expectedMessage) => {
      expect(getMessage(createQuantityField(locale), input)).toBe(
        expectedMessage,
      );
    },
  );

  test('rejects zero', () => {
    expect(getMessage(quantityField, '0,0')).toBe('Enter more than 0.');
  });
});

test('a required reference shows its message until one is chosen', () => {
  expect(getMessage(createReferenceField('Choose a site.'), null)).toBe(
    'Choose a site.',
  );
});

test('a required date shows its message until one is chosen', () => {
  expect(getMessage(createDateField('Choose a date.'), null)).toBe(
    'Choose a date.',
  );
});
