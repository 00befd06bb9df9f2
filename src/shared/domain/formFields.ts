import Big from 'big.js';
import { z } from 'zod';
import { formatNumber, parseDecimal } from './decimal';
import { MAX_QUANTITY, MAX_TEXT_LENGTH, MAX_UNIT_PRICE, UNIT_PRICE_DECIMALS } from './limits';

/** Reads the text of a form field into a number. */
export type DecimalFieldSchema = z.ZodType<number, string>;

interface DecimalRules {
  max: number;
  maxDecimals: number;
  isZeroAllowed: boolean;
  /** The value of an empty field. Without it the field is required. */
  emptyValue?: number;
}

function findRangeError(value: number, rules: DecimalRules, locale: string): string | null {
  if (!rules.isZeroAllowed && value <= 0) {
    return 'Enter more than 0.';
  }
  if (value < 0) {
    return 'Enter 0 or more.';
  }
  if (value > rules.max) {
    return `Enter ${formatNumber(rules.max, locale)} or less.`;
  }
  if (!new Big(value).round(rules.maxDecimals).eq(value)) {
    return rules.maxDecimals === 0
      ? 'Enter a whole number.'
      : `Use ${rules.maxDecimals} decimals at most.`;
  }
  return null;
}

export function createDecimalField(locale: string, rules: DecimalRules): DecimalFieldSchema {
  return z.string().transform((text, context) => {
    const value = text.trim() === '' ? (rules.emptyValue ?? null) : parseDecimal(text, locale);
    const message = value === null ? 'Enter a number.' : findRangeError(value, rules, locale);
    if (message) {
      context.addIssue({ code: 'custom', message });
    }
    return value ?? z.NEVER;
  });
}

export function createQuantityField(locale: string): DecimalFieldSchema {
  return createDecimalField(locale, { max: MAX_QUANTITY, maxDecimals: 4, isZeroAllowed: false });
}

export function createUnitPriceField(locale: string): DecimalFieldSchema {
  return createDecimalField(locale, {
    max: MAX_UNIT_PRICE,
    maxDecimals: UNIT_PRICE_DECIMALS,
    isZeroAllowed: true,
  });
}

export function createPercentField(locale: string): DecimalFieldSchema {
  return createDecimalField(locale, {
    max: 100,
    maxDecimals: 4,
    isZeroAllowed: true,
    emptyValue: 0,
  });
}

export const textField = z
  .string()
  .trim()
  .max(MAX_TEXT_LENGTH, 'Keep this to 10,000 characters or fewer.');

export const optionalEmailField = textField.refine(
  text => text === '' || z.regexes.unicodeEmail.test(text),
  'Enter an e-mail address like name@example.com.',
);
