import { screen, waitFor } from '@testing-library/react-native';
import { buildLineItem, buildQuote } from '../../../../test/support/builders';
import {
  pressLabel,
  pressText,
  renderAppWithRecords,
  renderEditor,
  typeInto,
  waitForTotal,
} from '../../../../test/support/screenDriver';

async function openRoomSheet() {
  await renderEditor(buildQuote({ lineItems: [] }));
  await pressLabel('Add from preset');
  await pressText('Interior room');
}

test('the figures and the price follow the measurements as they are typed', async () => {
  await openRoomSheet();
  await pressText('Trim');
  await typeInto('Length', `20'6"`);

  expect(await screen.findByLabelText('Add 7 lines · $752.50')).toBeOnTheScreen();
  expect(screen.getByTestId('measurement-summary')).toHaveTextContent(
    '470sq ft of wall3gallons10.75hours',
  );
});

test('an absurd dimension gets a message and adds nothing', async () => {
  await openRoomSheet();
  await typeInto('Length', '1400');
  await pressLabel('Add lines');

  expect(await screen.findByText('Enter 300 ft or less.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Length')).toHaveDisplayValue('1400');
});

test('a section added without measuring is measured later', async () => {
  await openRoomSheet();
  await pressLabel('Add without measuring');
  await waitForTotal('$866.25');

  await pressLabel(/Bedroom/);
  await pressLabel('Measure');
  await typeInto('Height', '10');
  await pressLabel(/^Update lines/);

  await waitForTotal('$998.75');
  expect(screen.getByText(/14 × 12 × 10 ft/)).toBeOnTheScreen();
});

test('the shopping list is shared as text', async () => {
  const paint = buildLineItem({
    kind: 'paint',
    description: 'Wall paint',
    unit: 'gallon',
    quantity: 2.25,
  });
  const app = await renderAppWithRecords({ documents: [buildQuote({ lineItems: [paint] })] });
  await pressText(/Q-0001/);
  await pressLabel('More actions');
  await pressLabel('Shopping list');

  await pressLabel('Share list');

  await waitFor(() =>
    expect(app.services.exporter.exports).toMatchObject([
      { message: 'Shopping list: Q-0001 · Dana Whitfield\n\n- Wall paint: 2 gal + 1 qt' },
    ]),
  );
});
