import { act, screen, waitFor } from '@testing-library/react-native';
import { buildQuote } from '../../../../../test/support/builders';
import {
  listStoredDocuments,
  openNewEditor,
  openSavedEditor,
  pressLabel,
  pressText,
  renderAppWithRecords,
  renderEditor,
  saveDraft,
  typeInto,
  waitForEditor,
} from '../../../../../test/support/screenDriver';
import type { RenderedApp } from '../../../../../test/support/renderApp';
import { writeRecords } from '../../../../../test/support/store';
import { listUnsavedEdits } from '../../infrastructure/unsavedEdits';

async function listStoredEdits(app: RenderedApp) {
  return listUnsavedEdits({ store: await app.openStore(), locale: 'en-US' });
}

function waitForStoredText(app: RenderedApp, text: string) {
  return waitFor(async () => expect(JSON.stringify(await listStoredEdits(app))).toContain(text));
}

async function relaunchWithUnsavedNotes(app: RenderedApp, notes: string) {
  await typeInto('Notes', notes);
  await waitForStoredText(app, notes);
  await app.relaunch();
}

test('invalid text comes back as typed, with its message', async () => {
  const app = await renderAppWithRecords();
  await openNewEditor('Quote');
  await typeInto('Discount', '12abc');
  await waitForStoredText(app, '12abc');

  await app.relaunch();
  await pressLabel('Continue editing');

  expect(await screen.findByLabelText('Discount')).toHaveDisplayValue('12abc');
  expect(await screen.findByText('Enter a number.')).toBeOnTheScreen();
});

test('a half-typed line comes back in its sheet', async () => {
  const app = await renderAppWithRecords();
  await openNewEditor('Quote');
  await pressLabel('Add line');
  await typeInto('Description', 'Scrape the por');
  await waitForStoredText(app, 'Scrape the por');

  await app.relaunch();
  await pressLabel('Continue editing');

  expect(await screen.findByLabelText('Description')).toHaveDisplayValue('Scrape the por');
});

test("a preset's measurements and section name come back in their sheet", async () => {
  const app = await renderEditor(buildQuote());
  await pressLabel('Add from preset');
  await pressText('Interior room');
  await pressText('Name');
  await typeInto('Section name', 'Sun room');
  await typeInto('Length', '17.25');
  await waitForStoredText(app, '17.25');

  await app.relaunch();
  await pressLabel('Continue editing');

  expect(await screen.findByLabelText('Length')).toHaveDisplayValue('17.25');
  expect(screen.getByLabelText('Section name')).toHaveDisplayValue('Sun room');
});

test('the fields of Measure again come back in their sheet', async () => {
  const app = await renderEditor(buildQuote());
  await pressLabel('Add from preset');
  await pressText('Interior room');
  await pressLabel(/^Add \d+ lines/);
  await pressLabel(/^Bedroom section/);
  await pressLabel('Measure again');
  await typeInto('Length', '17.25');
  await waitForStoredText(app, '17.25');

  await app.relaunch();
  await pressLabel('Continue editing');

  expect(await screen.findByLabelText('Length')).toHaveDisplayValue('17.25');
});

test('a half-typed customer comes back in its sheet', async () => {
  const app = await renderEditor(buildQuote({ customerId: null }));
  await pressText('Choose customer');
  await pressLabel('New customer');
  await typeInto('Name', 'Priya Ram');
  await waitForStoredText(app, 'Priya Ram');

  await app.relaunch();
  await pressLabel('Continue editing');

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Priya Ram');
});

test('a half-typed section name comes back in its sheet', async () => {
  const sections = [{ id: 'bedroom', name: 'Bedroom', measurement: null }];
  const app = await renderEditor(buildQuote({ sections }));
  await pressLabel(/^Bedroom section/);
  await pressLabel('Rename');
  await typeInto('Name', 'Nurse');
  await waitForStoredText(app, 'Nurse');

  await app.relaunch();
  await pressLabel('Continue editing');

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Nurse');
});

describe('a quote that was accepted after its unsaved edit', () => {
  async function continueOutdatedEdit() {
    const app = await renderEditor(buildQuote());
    await typeInto('Notes', 'Gate code 4412');
    await waitForStoredText(app, 'Gate code 4412');
    const accepted = buildQuote({ status: 'accepted', updatedAt: '2027-02-01T12:00:00.000Z' });
    await act(async () => writeRecords(await app.openStore(), { documents: [accepted] }));
    await app.relaunch();
    await pressLabel('Continue editing');
    return app;
  }

  test('asks before the editor opens', async () => {
    await continueOutdatedEdit();

    expect(await screen.findByText('Edit this quote?')).toBeOnTheScreen();
  });

  test('stays as saved after Keep editing', async () => {
    const app = await continueOutdatedEdit();
    await pressLabel('Edit anyway');

    await pressLabel('Save');
    await pressLabel('Keep editing');
    await waitForEditor();

    expect(await listStoredDocuments(app)).toMatchObject([{ notes: '' }]);
  });

  test('takes the edit after Replace', async () => {
    const app = await continueOutdatedEdit();
    await pressLabel('Edit anyway');

    await pressLabel('Save');
    await pressLabel('Replace');
    await screen.findByLabelText('Duplicate');

    expect(await listStoredDocuments(app)).toMatchObject([{ notes: 'Gate code 4412' }]);
  });
});

test('going to the background stores the edit without waiting for a timer', async () => {
  const app = await renderEditor(buildQuote());
  await typeInto('Notes', 'Gate code 4412');

  await act(async () => app.services.lifecycle.setForeground(false));

  expect(await listStoredEdits(app)).toMatchObject([
    { values: { fields: { notes: 'Gate code 4412' } } },
  ]);
});

test('a dismissed offer survives the editing of another document', async () => {
  const app = await renderAppWithRecords();
  await openNewEditor('Quote');
  await relaunchWithUnsavedNotes(app, 'Gate code 4412');

  await pressLabel('Not now');
  await openNewEditor('Invoice');
  await typeInto('Notes', 'Thank you');
  await waitForStoredText(app, 'Thank you');
  await saveDraft();
  await app.relaunch();
  await pressLabel('Continue editing');

  expect(await screen.findByLabelText('Notes')).toHaveDisplayValue('Gate code 4412');
});

test('editing a document after dismissing its offer resumes the unsaved edit', async () => {
  const app = await renderEditor(buildQuote());
  await relaunchWithUnsavedNotes(app, 'Gate code 4412');

  await pressLabel('Not now');
  await openSavedEditor('Q-0001');

  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Gate code 4412');
});

test('Discard in the offer removes the unsaved edit', async () => {
  const app = await renderEditor(buildQuote());
  await relaunchWithUnsavedNotes(app, 'Gate code 4412');

  await pressLabel('Discard');

  await waitFor(async () => expect(await listStoredEdits(app)).toEqual([]));
});

test('Discard on leaving the editor removes the unsaved edit', async () => {
  const app = await renderEditor(buildQuote());
  await typeInto('Notes', 'Gate code 4412');
  await waitForStoredText(app, 'Gate code 4412');

  await pressLabel('Back');
  await pressLabel('Discard');
  await screen.findByLabelText('Duplicate');

  expect(await listStoredEdits(app)).toEqual([]);
});

test('saving removes the unsaved edit', async () => {
  const app = await renderEditor(buildQuote());
  await typeInto('Notes', 'Gate code');
  await waitForStoredText(app, 'Gate code');
  await typeInto('Notes', 'Gate code 4412');

  await saveDraft();

  await waitFor(async () => expect(await listStoredEdits(app)).toEqual([]));
});

test('saving a recovered edit updates its document and opens the detail screen', async () => {
  const app = await renderEditor(buildQuote());
  await relaunchWithUnsavedNotes(app, 'Gate code 4412');

  await pressLabel('Continue editing');
  await saveDraft();

  expect(await listStoredDocuments(app)).toMatchObject([
    { id: 'quote-1', notes: 'Gate code 4412' },
  ]);
});

test('the first save of a recovered quote meets the paywall at the free limit', async () => {
  const app = await renderAppWithRecords();
  await openNewEditor('Quote');
  await typeInto('Notes', 'Gate code 4412');
  await waitForStoredText(app, 'Gate code 4412');
  const documents = [1, 2, 3, 4, 5].map(index =>
    buildQuote({ id: `quote-${index}`, number: `Q-000${index}` }),
  );
  await writeRecords(await app.openStore(), { documents });
  await app.relaunch();
  await pressLabel('Continue editing');

  await pressLabel('Save draft');

  expect(await screen.findByLabelText(/^Subscribe/)).toBeOnTheScreen();
});

test('a failed autosave shows a warning', async () => {
  const app = await renderEditor(buildQuote());
  app.services.storage.writeFaults.isFailing = true;

  await typeInto('Notes', 'Gate code 4412');

  expect(await screen.findByText(/^Your phone isn't storing these changes/)).toBeOnTheScreen();
});
