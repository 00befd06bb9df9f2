import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import type { Collections } from '../../src/shared/domain/collections';
import type { Document } from '../../src/shared/domain/entities/document';
import { buildBusiness, buildCustomer } from './builders';
import { renderApp, type RenderedApp } from './renderApp';
import { writeRecords } from './store';

interface LineInput {
  kind?: 'Labor' | 'Paint' | 'Materials' | 'Prep' | 'Custom';
  description: string;
  quantity: string;
  price: string;
}

export async function pressText(text: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByText(text));
}

export async function pressLabel(label: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByLabelText(label));
}

/** Waits until the button is enabled, then presses it. */
export async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

export async function typeInto(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Resolves when the editor is the visible screen, with no sheet or dialog above it. */
export async function waitForEditor(): Promise<void> {
  await screen.findByTestId('editor-total');
}

export function waitForTotal(total: string): Promise<void> {
  return waitFor(() => expect(screen.getByTestId('editor-total')).toHaveTextContent(total));
}

/** Launches the app with `buildBusiness()` and `buildCustomer()`, unless `records` has others. */
export function renderAppWithRecords(records: Partial<Collections> = {}): Promise<RenderedApp> {
  return renderApp({
    seedStore: store =>
      writeRecords(store, {
        business: [buildBusiness()],
        customers: [buildCustomer()],
        ...records,
      }),
  });
}

/** Launches the app with `document`, a business and a customer, and opens its detail screen. */
export async function renderDocumentDetail(
  document: Document,
  records: Partial<Collections> = {},
): Promise<RenderedApp> {
  const app = await renderAppWithRecords({ documents: [document], ...records });
  await pressButton(new RegExp(document.number));
  return app;
}

/** Starts on the Documents tab. */
export async function openNewEditor(kind: 'Quote' | 'Estimate' | 'Invoice'): Promise<void> {
  await pressLabel('New document');
  await pressLabel(kind);
  await waitForEditor();
}

/** Starts on the Documents tab. */
export async function openSavedEditor(documentNumber: string): Promise<void> {
  await pressText(new RegExp(documentNumber));
  await pressLabel('Edit');
  await waitForEditor();
}

export async function renderEditor(
  document: Document,
  records: Partial<Collections> = {},
): Promise<RenderedApp> {
  const app = await renderAppWithRecords({ documents: [document], ...records });
  await openSavedEditor(document.number);
  return app;
}

export async function chooseCustomer(name: string): Promise<void> {
  await pressText('Choose customer');
  await pressText(name);
  await waitForEditor();
}

export async function submitLine(): Promise<void> {
  await pressLabel(/^Save line/);
  await waitForEditor();
}

export async function addLine({ kind = 'Labor', ...line }: LineInput): Promise<void> {
  await pressLabel('Add line');
  await pressText(kind);
  await typeInto('Description', line.description);
  await typeInto('Quantity', line.quantity);
  await typeInto('Price', line.price);
  await submitLine();
}

/** Presses Save draft and resolves on the detail screen. */
export async function saveDraft(): Promise<void> {
  await pressLabel('Save draft');
  await screen.findByLabelText('Duplicate');
}

export async function listStoredDocuments(app: RenderedApp): Promise<Document[]> {
  const store = await app.openStore();
  return store.findRecords('documents', await store.listDocumentIds());
}
