import { formatNumber, parseDecimal } from '../decimal';

export const INCHES_PER_FOOT = 12;

const AMOUNT = String.raw`([\d.,]+(?: \d+/\d+)?)`;
const FOOT_MARK = String.raw` ?(?:'|ft\.?|feet|foot)`;
const INCH_MARK = String.raw` ?(?:"|''|in\.?|inch(?:es)?)`;
const FEET_ONLY = new RegExp(`^${AMOUNT}(?:${FOOT_MARK})?$`);
const INCHES_ONLY = new RegExp(`^${AMOUNT}${INCH_MARK}$`);
const INCH_SUFFIX = new RegExp(`${INCH_MARK}$`);
const AMOUNT_ONLY = new RegExp(`^${AMOUNT}$`);
const FEET_AND_INCHES = new RegExp(
  `^${AMOUNT}(?:${FOOT_MARK}[ ,-]*|[ -]+)${AMOUNT}(?:${INCH_MARK})?$`,
);

function normalizeLengthText(text: string): string {
  return text
    .replace(/[‘’′`´]/g, "'")
    .replace(/[“”″]/g, '"')
    .replace(/[¼-¾]/g, ' $&')
    .normalize('NFKC')
    .replace(/⁄/g, '/')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}

/** Reads "6", "6.5" or "6 1/2". Returns NaN for other text. */
function parseAmount(text: string | undefined, locale: string): number {
  const [whole = '', numerator = '0', denominator = '1'] = (text ?? '').split(/[ /]/);
  return (parseDecimal(whole, locale) ?? NaN) + Number(numerator) / Number(denominator);
}

function parseMarkedLength(text: string, locale: string): number {
  const feetMatch = FEET_ONLY.exec(text);
  if (feetMatch) {
    return parseAmount(feetMatch[1], locale);
  }
  const inchesMatch = INCHES_ONLY.exec(text);
  if (inchesMatch) {
    return parseAmount(inchesMatch[1], locale) / INCHES_PER_FOOT;
  }
  const [, feetText, inchesText] = FEET_AND_INCHES.exec(text) ?? [];
  const inches = parseAmount(inchesText, locale);
  return inches < INCHES_PER_FOOT ? parseAmount(feetText, locale) + inches / INCHES_PER_FOOT : NaN;
}

/** Returns feet from text such as `12.5`, `12'6"`, `12 ft 6 in`, `12-6` or `150"`. */
export function parseLength(text: string, locale: string): number | null {
  const normalizedText = normalizeLengthText(text);
  // `parseDecimal` would read a foot mark as a thousands separator.
  const decimal = normalizedText.includes("'") ? null : parseDecimal(normalizedText, locale);
  const feet = decimal ?? parseMarkedLength(normalizedText, locale);
  return Number.isFinite(feet) ? feet : null;
}

/** Returns inches from text such as `6`, `6"`, `6 1/2 in` or `3/4`. */
export function parseInches(text: string, locale: string): number | null {
  const amountText = normalizeLengthText(text)
    .replace(INCH_SUFFIX, '')
    .replace(/^\d+\//, '0 $&');
  const inches =
    parseDecimal(amountText, locale) ?? parseAmount(AMOUNT_ONLY.exec(amountText)?.[1], locale);
  return Number.isFinite(inches) ? inches : null;
}

/** `inches` is rounded to two decimals. */
export function splitLength(length: number): { feet: number; inches: number } {
  const hundredthsPerFoot = INCHES_PER_FOOT * 100;
  const hundredths = Math.round(length * hundredthsPerFoot);
  return {
    feet: Math.floor(hundredths / hundredthsPerFoot),
    inches: (hundredths % hundredthsPerFoot) / 100,
  };
}

/** `14 × 12 × 8 ft`, or `14'6" × 12' × 8'` when a length has inches. */
export function formatLengths(lengths: readonly number[], locale: string): string {
  if (lengths.every(Number.isInteger)) {
    return `${lengths.map(length => formatNumber(length, locale)).join(' × ')} ft`;
  }
  return lengths
    .map(splitLength)
    .map(({ feet, inches }) => `${feet}'${inches === 0 ? '' : `${formatNumber(inches, locale)}"`}`)
    .join(' × ');
}
