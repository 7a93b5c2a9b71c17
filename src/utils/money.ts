import Big from 'big.js';

// Every `locale` parameter in this file defaults to the device's locale.

interface Separators {
  decimal: string;
  group: string;
}

function getSeparators(locale?: string): Separators {
  // Hermes on iOS has no NumberFormat.formatToParts.
  const sample = (1234567.5).toLocaleString(locale);
  return {decimal: sample.slice(-2, -1), group: sample.slice(-6, -5)};
}

// Works on the digits, because Intl would convert the value to a float.
function localizeDecimal(value: string, locale?: string): string {
  const {decimal, group} = getSeparators(locale);
  const [integerDigits = '', fractionDigits] = value.split('.');
  const groupedDigits = integerDigits.replace(/\B(?=(\d{3})+$)/g, group);
  return fractionDigits
    ? `${groupedDigits}${decimal}${fractionDigits}`
    : groupedDigits;
}

/** `1,234.50` */
export function formatAmount(amount: string, locale?: string): string {
  return localizeDecimal(new Big(amount).toFixed(2), locale);
}

/** `1,234.50 EUR` */
export function formatMoney(
  amount: string,
  currency: string,
  locale?: string,
): string {
  return `${formatAmount(amount, locale)} ${currency}`;
}

/** `2` or `1.5`, without trailing zeros. */
export function formatQuantity(quantity: string, locale?: string): string {
  return localizeDecimal(new Big(quantity).toFixed(), locale);
}

/** The initial text of a price field: no grouping, and empty for null. */
export function formatPriceInput(
  price: string | null,
  locale?: string,
): string {
  return price?.replace('.', getSeparators(locale).decimal) ?? '';
}
