import { createTestDependencies } from '../../../../test/support/store';
import { restoreDefaultRecords } from '../../../shared/infrastructure/store/restoreDefaultRecords';
import { BUILT_IN_CLAUSES } from '../domain/builtInClauses';

const scope = BUILT_IN_CLAUSES[0]!;

async function restoreClause(clause: typeof scope) {
  const { store } = await createTestDependencies({ clauses: [clause] });
  await restoreDefaultRecords(store, 'clauses', BUILT_IN_CLAUSES);
  return store.getRecord('clauses', clause.id);
}

test('there are 14 built-in clauses', () => {
  expect(BUILT_IN_CLAUSES).toHaveLength(14);
});

test.each(BUILT_IN_CLAUSES)('$title has two to four sentences', ({ body }) => {
  expect([2, 3, 4]).toContain(body.split('. ').length);
});

test('restoring defaults resets an edited clause', async () => {
  expect((await restoreClause({ ...scope, title: 'Edited' })).title).toBe('Scope');
});

test('restoring defaults brings back a deleted clause', async () => {
  expect((await restoreClause({ ...scope, deleted: true })).deleted).toBe(false);
});

test("restoring defaults leaves the painter's own clause alone", async () => {
  expect(
    (await restoreClause({ ...scope, id: 'own', title: 'Parking', builtIn: false })).title,
  ).toBe('Parking');
});
