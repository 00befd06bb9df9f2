import { screen } from '@testing-library/react-native';
import {
  pressLabel,
  pressText,
  renderAppWithRecords,
  typeInto,
} from '../../../../test/support/screenDriver';
import { BUILT_IN_CLAUSES } from '../domain/builtInClauses';

async function openTerms(clauses = BUILT_IN_CLAUSES) {
  const app = await renderAppWithRecords({ clauses });
  await pressText('Terms');
  return app;
}

test('a new clause appears in the list', async () => {
  await openTerms();
  await pressLabel('New clause');
  await typeInto('Title', 'Parking');
  await typeInto('Wording', 'We park in the alley.');

  await pressLabel('Save clause');

  expect(await screen.findByText('We park in the alley.')).toBeOnTheScreen();
});

test('a deleted clause leaves the list', async () => {
  await openTerms();
  await pressLabel('Furniture');
  await pressLabel('Delete clause');

  await pressLabel('Delete');

  await screen.findByLabelText('New clause');
  expect(screen.queryByLabelText('Furniture')).toBeNull();
});

test('"Use the original wording" fills the form with the built-in text', async () => {
  await openTerms(
    BUILT_IN_CLAUSES.map(clause =>
      clause.topic === 'payment' ? { ...clause, body: 'Cash only.' } : clause,
    ),
  );
  await pressLabel('Payment');

  await pressLabel('Use the original wording');

  expect(screen.getByLabelText('Wording')).toHaveDisplayValue(
    'Payment is due by the date shown on the invoice. We may pause work while a payment is late.',
  );
});
