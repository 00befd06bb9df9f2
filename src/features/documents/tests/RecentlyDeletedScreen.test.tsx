import { screen } from '@testing-library/react-native';
import { buildQuote } from '../../../../test/support/builders';
import { pressButton, renderAppWithRecords } from '../../../../test/support/screenDriver';

beforeEach(async () => {
  await renderAppWithRecords({ documents: [buildQuote({ deleted: true })] });
  await pressButton('Settings');
  await pressButton(/Recently deleted/);
});

test('a document that is brought back leaves the list', async () => {
  await pressButton('Bring back Q-0001');

  expect(await screen.findByText('Nothing here')).toBeOnTheScreen();
});

test('a document that is brought back from its detail screen leaves the list', async () => {
  await pressButton(/Dana Whitfield/);
  await pressButton('Bring back');
  await screen.findByLabelText('Mark sent');

  await pressButton('Back');

  expect(await screen.findByText('Nothing here')).toBeOnTheScreen();
});
