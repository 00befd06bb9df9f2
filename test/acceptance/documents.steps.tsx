import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { defineFeature, loadFeature } from 'jest-cucumber';
import { buildInvoice, buildLineItem, buildQuote } from '../support/builders';
import {
  pressLabel,
  pressText,
  renderAppWithRecords,
  renderDocumentDetail,
} from '../support/screenDriver';
import { renderApp } from '../support/renderApp';

defineFeature(loadFeature('test/acceptance/documents.feature'), test => {
  test('Check 1: a fresh install shows the empty Documents list', ({ given, when, then, and }) => {
    given('the app is freshly installed', () => renderApp({ isOnboarded: false }));

    when('I skip the business setup', () => pressLabel('Skip'));

    then(/^the Documents list says "(.*)"$/, async message => {
      expect(await screen.findByText(message)).toBeOnTheScreen();
    });

    and(/^it offers "(.*)" and "(.*)"$/, (firstLabel, secondLabel) => {
      expect(screen.getByRole('button', { name: firstLabel })).toBeEnabled();
      expect(screen.getByRole('button', { name: secondLabel })).toBeEnabled();
    });
  });

  test('Check 5: an accepted quote converts to an invoice', ({ given, when, then, and }) => {
    given(/^an accepted quote with the lines "(.*)" and "(.*)"$/, (first, second) => {
      const lineItems = [first, second].map(description =>
        buildLineItem({ id: description, description }),
      );
      return renderDocumentDetail(buildQuote({ status: 'accepted', lineItems }));
    });

    when(/^I tap "(.*)"$/, label => pressLabel(label));

    then(/^I see "(.*)" with the lines "(.*)" and "(.*)"$/, async (title, first, second) => {
      expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
      expect(screen.getByText(first)).toBeOnTheScreen();
      expect(screen.getByText(second)).toBeOnTheScreen();
    });

    and(/^the quote shows "(.*)"$/, async status => {
      await pressText('Quote Q-0001');
      await screen.findByLabelText('Open invoice');
      expect(screen.getByText(status)).toBeOnTheScreen();
    });
  });

  test('Check 6: a draft quote cannot be converted', ({ given, then }) => {
    given('a draft quote', () => renderDocumentDetail(buildQuote()));

    then('Convert is offered neither on the screen nor in its menu', async () => {
      await screen.findByLabelText('Mark sent');
      expect(screen.queryByText(/Convert/)).toBeNull();
      await pressLabel('More actions');
      await screen.findByText('Delete');
      expect(screen.queryByText(/Convert/)).toBeNull();
    });
  });

  test('Check 7: an overdue invoice is marked paid', ({ given, when, then }) => {
    given('a sent invoice that was due yesterday, and one that is due today', () =>
      renderAppWithRecords({
        documents: [
          buildInvoice({ status: 'sent', dueDate: '2027-03-09' }),
          buildInvoice({
            id: 'invoice-2',
            number: 'INV-0002',
            status: 'sent',
            dueDate: '2027-03-10',
          }),
        ],
      }),
    );

    when(/^I choose the "(.*)" filter$/, async name => {
      fireEvent.press(await screen.findByRole('radio', { name }));
    });

    then(/^only the first invoice is listed, as "(.*)"$/, async status => {
      await waitFor(() => expect(screen.getAllByTestId('document-row')).toHaveLength(1));
      const row = within(screen.getByTestId('document-row'));
      expect(row.getByText('INV-0001 · 1 day late')).toBeOnTheScreen();
      expect(row.getByText(status)).toBeOnTheScreen();
    });

    when('I open it and mark it paid', async () => {
      await pressText(/INV-0001/);
      await pressLabel('Mark paid');
      await pressLabel('Paid in full');
    });

    then(/^it shows "(.*)"$/, async status => {
      await screen.findByLabelText('Send receipt');
      expect(screen.getByText(status)).toBeOnTheScreen();
    });
  });
});
