import { createPdfFileName } from '../domain/pdfFileName';

test.each([
  ['INV-0001', 'Dana Whitfield', 'Invoice INV-0001 Dana Whitfield.pdf'],
  ['INV/27/0001', 'Dana Whitfield', 'Invoice INV-27-0001 Dana Whitfield.pdf'],
  ['INV-0001', 'Oak & Elm <Unit B>', 'Invoice INV-0001 Oak & Elm Unit B.pdf'],
  ['INV-0001', 'Zoë O’Neill-Müller', 'Invoice INV-0001 Zoë O’Neill-Müller.pdf'],
  ['INV-0001', '山田 太郎', 'Invoice INV-0001 山田 太郎.pdf'],
  ['INV-0001', '../50% "A"\\B: #1?\n', 'Invoice INV-0001 50 A B 1.pdf'],
  ['INV-0001', '🎨', 'Invoice INV-0001.pdf'],
])('number %j and customer %j give %j', (number, customerName, expectedName) => {
  expect(createPdfFileName('Invoice', number, customerName)).toBe(expectedName);
});

test('the longest name stays within 255 bytes', () => {
  const fileName = createPdfFileName('Estimate', '語'.repeat(500), '語'.repeat(500));

  expect(Buffer.byteLength(fileName)).toBe(239);
});

test('a long prefix does not displace the counter', () => {
  expect(createPdfFileName('Quote', `${'X'.repeat(100)}0042`, 'Dana')).toMatch(/X0042 Dana\.pdf$/);
});
