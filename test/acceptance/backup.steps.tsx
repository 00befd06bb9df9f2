import { screen } from '@testing-library/react-native';
import { defineFeature, loadFeature } from 'jest-cucumber';
import { FakeBackend } from '../../dev/fakeBackend/FakeBackend';
import { createFakeServices } from '../../dev/standIns/createFakeServices';
import {
  completeSignIn,
  openAccount,
  renderSignedInApp,
} from '../../src/features/backup/tests/accountDriver';
import { getBuiltInPreset } from '../../src/features/presets/domain/builtInPresets';
import { BUILT_IN_CLAUSES } from '../../src/features/terms/domain/builtInClauses';
import { buildBusiness, buildCustomer, buildInvoice, buildQuote } from '../support/builders';
import { addLine, chooseCustomer, pressLabel, pressText } from '../support/screenDriver';
import { renderApp, type RenderedApp } from '../support/renderApp';

const EDITED_AT = '2027-02-01T00:00:00.000Z';
const BUSINESS_RECORDS = { business: [buildBusiness()], customers: [buildCustomer()] };

defineFeature(loadFeature('test/acceptance/backup.feature'), test => {
  test('Check 10: Invoicing works in airplane mode, and backup says that it cannot', ({
    given,
    when,
    then,
  }) => {
    let app: RenderedApp;

    given('a signed-in phone in airplane mode', async () => {
      app = await renderSignedInApp(new FakeBackend(), BUSINESS_RECORDS);
      app.services.network.setOnline(false);
    });

    when('the painter creates and previews an invoice', async () => {
      await pressLabel('New Invoice');
      await chooseCustomer('Dana Whitfield');
      await addLine({ description: 'Paint walls', quantity: '10', price: '50' });
      await pressLabel('Preview');
    });

    then('the PDF is shown', async () => {
      expect(
        await screen.findByLabelText('PDF Invoice INV-0001 Dana Whitfield.pdf'),
      ).toBeOnTheScreen();
    });

    when('the painter taps Back up now', async () => {
      await app.relaunch();
      await openAccount();
      await pressLabel('Back up now');
    });

    then('the offline message appears', async () => {
      expect(
        await screen.findByText("You're offline; try again when connected."),
      ).toBeOnTheScreen();
    });
  });

  test('Check 11: A new phone restores everything', ({ given, when, then, and }) => {
    const backend = new FakeBackend();

    given('device A has backed up documents, presets, terms and business details', async () => {
      await renderSignedInApp(backend, {
        ...BUSINESS_RECORDS,
        documents: [buildQuote(), buildInvoice()],
        presets: [
          { ...getBuiltInPreset('preset-ceilings'), name: 'High ceilings', updatedAt: EDITED_AT },
        ],
        clauses: [{ ...BUILT_IN_CLAUSES[0]!, title: 'What we paint', updatedAt: EDITED_AT }],
      });
      await openAccount();
      await pressLabel('Back up now');
      await screen.findByText('Everything is backed up');
      screen.unmount();
    });

    when('the painter installs the app on device B, signs in and restores', async () => {
      await renderApp({
        services: createFakeServices({ fetch: backend.fetch }),
        isOnboarded: false,
      });
      await pressLabel('Restore from a backup');
      await completeSignIn();
    });

    then('the same documents appear', async () => {
      expect(await screen.findByText(/Q-0001/)).toBeOnTheScreen();
      expect(screen.getByText(/INV-0001/)).toBeOnTheScreen();
    });

    and('the same presets, terms and business details appear', async () => {
      await pressText('Presets');
      expect(await screen.findByText('High ceilings')).toBeOnTheScreen();
      await pressText('Terms');
      expect(await screen.findByText('What we paint')).toBeOnTheScreen();
      await pressText('Settings');
      expect(await screen.findByText('True Line Painting · USD')).toBeOnTheScreen();
    });
  });
});
