import type { z } from 'zod';
import {
  createPercentField,
  createQuantityField,
  createUnitPriceField,
  textField,
} from '../formFields';

function getMessage(schema: z.ZodType, text: string) {
  return schema.safeParse(text).error?.issues[0]?.message;
}

test.each([
  ['0', 'Enter more than 0.'],
  ['1000001', 'Enter 1,000,000 or less.'],
  ['12abc', 'Enter a number.'],
  ['', 'Enter a number.'],
])('quantity %j is refused', (text, expected) => {
  expect(getMessage(createQuantityField('en-US'), text)).toBe(expected);
});

test.each([
  ['-1', 'Enter 0 or more.'],
  ['10000001', 'Enter 10,000,000 or less.'],
  ['0.12345', 'Use 4 decimals at most.'],
])('unit price %j is refused', (text, expected) => {
  expect(getMessage(createUnitPriceField('en-US'), text)).toBe(expected);
});

test('a tax rate above 100 is refused', () => {
  expect(getMessage(createPercentField('en-US'), '100.5')).toBe('Enter 100 or less.');
});

test('an empty tax rate is 0', () => {
  expect(createPercentField('en-US').parse(' ')).toBe(0);
});

test('a text of 10,001 characters is refused', () => {
  expect(getMessage(textField, 'a'.repeat(10_001))).toBe(
    'Keep this to 10,000 characters or fewer.',
  );
});
