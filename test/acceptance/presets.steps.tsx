import { screen } from '@testing-library/react-native';
import { defineFeature, loadFeature } from 'jest-cucumber';
import {
  listStoredDocuments,
  openNewEditor,
  pressLabel,
  pressText,
  renderAppWithRecords,
  saveDraft,
  typeInto,
  waitForEditor,
} from '../support/screenDriver';
import type { RenderedApp } from '../support/renderApp';

async function openPreset(name: string) {
  await pressLabel(`Actions for ${name}`);
  await pressLabel('Edit');
}

defineFeature(loadFeature('test/acceptance/presets.feature'), test => {
  test("Check 3: A preset's labor is priced at the labor rate", ({ given, when, then }) => {
    let app: RenderedApp;

    given(/^the labor rate in Rates is (\d+)$/, async (rate: string) => {
      app = await renderAppWithRecords();
      await pressText('Settings');
      await pressText('Rates');
      await typeInto('Labor', rate);
      await pressLabel('Save');
    });

    when(/^the "(.+)" preset is added to a new quote$/, async (name: string) => {
      await pressText('Documents');
      await openNewEditor('Quote');
      await pressLabel('Add from preset');
      await pressText(name);
      await pressLabel(/^Add 5 lines/);
      await waitForEditor();
    });

    then('its labor lines are priced at 60', async () => {
      expect(screen.getByText('2.75 h × $60.00')).toBeOnTheScreen();
      await saveDraft();
      const [quote] = await listStoredDocuments(app);
      expect(quote?.lineItems.filter(line => line.kind === 'labor')).toMatchObject([
        { description: 'Paint ceiling', unitPrice: 60 },
      ]);
    });
  });

  test('Check 4: A duplicated preset changes without its original', ({
    given,
    when,
    then,
    and,
  }) => {
    given(/^the built-in "(.+)" preset is duplicated$/, async (name: string) => {
      await renderAppWithRecords();
      await pressText('Presets');
      await pressLabel(`Actions for ${name}`);
      await pressLabel('Duplicate');
    });

    when(/^the copy is renamed "(.+)" and one of its items is changed$/, async (name: string) => {
      await typeInto('Name', name);
      await pressText('Prime and paint doors');
      await typeInto('Production rate', '2');
      await pressLabel('Save line');
      await pressLabel(/^Save preset/);
    });

    then(/^"(.+)" appears in the list with the changed item$/, async (name: string) => {
      await openPreset(name);
      expect(await screen.findByText('2 hours per door')).toBeOnTheScreen();
      await pressLabel('Back');
    });

    and('the original is unchanged', async () => {
      await openPreset('Cabinets');
      expect(await screen.findByText('1.75 hours per door')).toBeOnTheScreen();
    });
  });
});
