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

test('adding a gable marks its empty rise', async () => {
  await renderEditor(buildQuote());
  await pressLabel('Add from preset');
  await pressText('Exterior house');
  await typeInto('Gables', '0');
  await typeInto('Gable rise', '');

  await typeInto('Gables', '1');

  expect(await screen.findByText('Enter more than 0.')).toBeOnTheScreen();
});

test('a typed wall area clears the message of an empty height', async () => {
  await openRoomSheet();
  await typeInto('Height', '');
  await screen.findByText('Enter more than 0.');

  await pressLabel('Type the area');
  await typeInto('Wall area', '400');

  await waitFor(() => expect(screen.queryByText('Enter more than 0.')).toBeNull());
});

test('closing the sheet with a typed section name asks first', async () => {
  await openRoomSheet();
  await pressText('Name');
  await typeInto('Section name', 'Sun room');

  await pressLabel('Close');

  expect(await screen.findByLabelText('Keep editing')).toBeOnTheScreen();
});

test('inches are added to the typed feet', async () => {
  await openRoomSheet();
  await typeInto('Length', '20');

  await pressLabel('Add inches');
  await typeInto('Length, inches', '6');

  expect(await screen.findByText('470')).toBeOnTheScreen();
});
