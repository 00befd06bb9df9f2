import { shiftEndDate } from '../../domain/editor/dependentFields';

test('a default due date moves with the issue date, across a clock change', () => {
  const dates = { issueDate: '2027-02-01', endDate: '2027-02-15' };

  expect(shiftEndDate('invoice', dates, '2027-03-10')).toBe('2027-03-24');
});

test('a default valid-until date moves back with the issue date', () => {
  const dates = { issueDate: '2027-03-10', endDate: '2027-04-09' };

  expect(shiftEndDate('quote', dates, '2027-03-01')).toBe('2027-03-31');
});

test('a chosen due date stays while the issue date is not after it', () => {
  const dates = { issueDate: '2027-03-10', endDate: '2027-03-31' };

  expect(shiftEndDate('invoice', dates, '2027-03-31')).toBe('2027-03-31');
});

test('a chosen due date keeps its distance when the issue date passes it', () => {
  const dates = { issueDate: '2027-03-10', endDate: '2027-03-17' };

  expect(shiftEndDate('invoice', dates, '2027-04-01')).toBe('2027-04-08');
});
