import { buildContent, buildCustomer, buildQuote } from '../../../../../test/support/builders';
import { createTestDependencies } from '../../../../../test/support/store';
import { createEditorValues, type EditorFields } from '../../domain/editor/editorValues';
import type { UnsavedEdit } from '../../domain/editor/unsavedEdit';
import { loadEditorSession } from '../../infrastructure/loadEditorSession';
import { listUnsavedEdits, writeUnsavedEdit } from '../../infrastructure/unsavedEdits';

function buildEdit(changes: Partial<EditorFields>): UnsavedEdit {
  const { fields, lists } = createEditorValues(buildContent(), 'en-US');
  const values = { fields: { ...fields, ...changes }, lists };
  return { documentId: 'quote-1', kind: 'quote', baseUpdatedAt: null, values, sheetDraft: null };
}

test('an edit that equals the saved document is not listed', async () => {
  const dependencies = await createTestDependencies({ documents: [buildQuote({ taxRate: 8 })] });

  await writeUnsavedEdit(dependencies.store, 'quote-1', buildEdit({ taxRate: '8.0' }));

  expect(await listUnsavedEdits(dependencies)).toEqual([]);
});

test('an edit of a deleted document is not listed', async () => {
  const dependencies = await createTestDependencies({ documents: [buildQuote({ deleted: true })] });

  await writeUnsavedEdit(dependencies.store, 'quote-1', buildEdit({ notes: 'Gate code 4412' }));

  expect(await listUnsavedEdits(dependencies)).toEqual([]);
});

test('a recovered edit drops a customer who was deleted in the meantime', async () => {
  const customers = [buildCustomer({ deleted: true })];
  const dependencies = await createTestDependencies({ customers });
  await writeUnsavedEdit(dependencies.store, 'quote-1', buildEdit({}));

  const session = await loadEditorSession(dependencies, { mode: 'recover' });

  expect(session.recoveredEdit?.values.fields.customerId).toBeNull();
});

test("a new document for a customer starts at that customer's address", async () => {
  const dependencies = await createTestDependencies({ customers: [buildCustomer()] });
  const params = { mode: 'create', kind: 'quote', customerId: 'customer-1' } as const;

  const session = await loadEditorSession(dependencies, params);

  expect(session.baseline.fields.serviceAddress).toBe('90 Quarry Road, Springfield');
});
