import {formatAmount, formatMoney, formatQuantity} from './money';

test.each([
  ['en-US', '1,234.50 EUR'],
  ['de-DE', '1.234,50 EUR'],
])('uses the separators of %s', (locale, expectedText) => {
  expect(formatMoney('1234.5', 'EUR', locale)).toBe(expectedText);
});

test('keeps the cents of an amount beyond float precision', () => {
  expect(formatAmount('999999998990000.01', 'en-US')).toBe(
    '999,999,998,990,000.01',
  );
});

test('a quantity has no trailing zeros', () => {
  expect(formatQuantity('1.500', 'de-DE')).toBe('1,5');
});
