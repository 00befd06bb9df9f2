import { codes as listCurrencyCodes } from 'currency-codes';
import { memoize } from './memoize';

const CURRENCY_SYMBOL = '[A-Z]{0,3}[$¢-¥\\u20a0-\\u20cf]';
const CURRENCY_ABBREVIATION = '(?:[Kk]r|Fr|Rs|Rp)\\.?|RM?|zł|Kč|Ft|lei';
const CURRENCY = [CURRENCY_SYMBOL, ...listCurrencyCodes(), CURRENCY_ABBREVIATION].join('|');
const AFFIXES = new RegExp(`^(?:${CURRENCY})\\s*|\\s*(?:%|${CURRENCY})$`, 'g');

// Group 1 is the integer part, plain or grouped by one separator; group 3 is the fraction.
const POINT_DECIMAL = /^([1-9]\d{0,2}([, '’])(?:\d{2,3}\2)*\d{3}|\d*)(?:\.(\d*))?$/;
const COMMA_DECIMAL = /^([1-9]\d{0,2}([. '’])(?:\d{2,3}\2)*\d{3}|\d*)(?:,(\d*))?$/;

const getNumberFormatter = memoize(
  (locale: string) => new Intl.NumberFormat(locale, { maximumFractionDigits: 6 }),
);

const hasDecimalComma = memoize((locale: string) => formatNumber(1.5, locale).includes(','));

/** Replaces the digits and separators of Arabic, Persian and full-width keypads, and wide spaces. */
function convertToAscii(text: string): string {
  return text
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, digit => String(digit.charCodeAt(0) % 16))
    .replace(/[\uff01-\uff5e]/g, character => character.normalize('NFKC'))
    .replace(/\u066b/g, '.')
    .replace(/\s/g, ' ');
}

/** Reads a number as people type or paste it. `locale` decides only "1,250" and "1.250". */
export function parseDecimal(text: string, locale: string): number | null {
  const signedText = convertToAscii(text).trim();
  const unsignedText = signedText.replace(/^[-−]/, '');
  const digits = unsignedText.replace(AFFIXES, '');
  const match = hasDecimalComma(locale)
    ? (COMMA_DECIMAL.exec(digits) ?? POINT_DECIMAL.exec(digits))
    : (POINT_DECIMAL.exec(digits) ?? COMMA_DECIMAL.exec(digits));
  if (!match || !/\d/.test(digits)) {
    return null;
  }
  const [, integerPart = '', , fractionPart = ''] = match;
  const magnitude = Number(`0${integerPart.replace(/\D/g, '')}.${fractionPart}0`);
  return unsignedText === signedText ? magnitude : 0 - magnitude;
}

export function formatNumber(value: number, locale: string): string {
  return getNumberFormatter(locale).format(value);
}

/** The initial text of a numeric field, which `parseDecimal` reads back as `value`. */
export function formatDecimalInput(value: number, locale: string): string {
  return hasDecimalComma(locale) ? String(value).replace('.', ',') : String(value);
}
