import { migrateValue, NewerFormatError, type Migration } from '../formatVersion';

const migrations: Migration[] = [(_, value) => `${value} 2`, (_, value) => `${value} 3`];

test('migrations run in order', () => {
  expect(migrateValue('customers', '1', 1, migrations)).toBe('1 2 3');
});

test('migrations that a value already has are skipped', () => {
  expect(migrateValue('customers', '2', 2, migrations)).toBe('2 3');
});

test('a value of a newer format is refused', () => {
  expect(() => migrateValue('customers', '4', 4, migrations)).toThrow(NewerFormatError);
});
