import { screen } from '@testing-library/react-native';
import { defineFeature, loadFeature } from 'jest-cucumber';
import { pressLabel, renderAppWithRecords, saveDraft } from '../support/screenDriver';
import { FIVE_QUOTES } from '../support/freeLimit';

defineFeature(loadFeature('test/acceptance/subscription.feature'), test => {
  test('Check 9: a purchase lifts the free limit', ({ given, when, then }) => {
    given('a free user with 5 documents', () => renderAppWithRecords({ documents: FIVE_QUOTES }));

    when('I start a new quote', async () => {
      await pressLabel('New document');
      await pressLabel('Quote');
    });

    then("the paywall appears with the store's price", async () => {
      expect(await screen.findByText('$9.99 a month')).toBeOnTheScreen();
    });

    when('I subscribe', async () => {
      await pressLabel('Subscribe');
      await pressLabel('Continue');
    });

    then(/^I can save the new quote as "(.*)"$/, async number => {
      await saveDraft();
      expect(screen.getByRole('heading', { name: `Quote ${number}` })).toBeOnTheScreen();
    });
  });
});
