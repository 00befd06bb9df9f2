import { formatLengths, parseLength } from '../../../shared/domain/measurement/lengths';

test.each([
  '12.5',
  '12,5',
  ' 12.5 ft ',
  `12'6"`,
  `12' 6`,
  `12'-6"`,
  `12'6''`,
  '12’6”',
  '12′ 6″',
  '12 ft 6 in',
  '12 Feet, 6 Inches',
  '12ft6',
  '12 6',
  '12-6',
  '150"',
  '12 1/2',
  '12½',
])('%s is 12.5 feet', text => {
  expect(parseLength(text, 'en-US')).toBe(12.5);
});

test.each([
  [`12'`, 12],
  [`12' 1 1/2"`, 12.125],
  ['1,200', 1200],
  ['-4', -4],
])('%s is %d feet', (text, expected) => {
  expect(parseLength(text, 'en-US')).toBe(expected);
});

test.each(['', 'tall', `12'14"`, `12'600`, '1.2.3', '12 x 14', '4 m', '12 1/0'])(
  '"%s" is not a length',
  text => {
    expect(parseLength(text, 'en-US')).toBeNull();
  },
);

test('whole feet share one unit', () => {
  expect(formatLengths([14, 12, 8], 'en-US')).toBe('14 × 12 × 8 ft');
});

test('a length with inches is written with marks', () => {
  expect(formatLengths([12 + 4 / 12, 12, 8], 'en-US')).toBe(`12'4" × 12' × 8'`);
});
