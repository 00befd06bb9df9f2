import { screen, waitFor } from '@testing-library/react-native';
import { pressLabel, pressText, typeInto } from '../../../../test/support/screenDriver';
import { renderApp } from '../../../../test/support/renderApp';

test('saving stores the business and leads to Documents', async () => {
  const app = await renderApp({ isOnboarded: false });
  await typeInto('Business name', ' True Line Painting ');
  await typeInto('Default tax rate', '8%');

  await pressLabel('Save and start');

  await screen.findByText('No documents yet');
  expect(await (await app.openStore()).getBusiness()).toMatchObject({
    name: 'True Line Painting',
    defaultTaxRate: 8,
  });
});

test('an invalid field gets its message and keeps the typed text', async () => {
  await renderApp({ isOnboarded: false });
  await typeInto('Default tax rate', '108');

  await pressLabel('Save and start');

  expect(await screen.findByText('Enter 100 or less.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Default tax rate')).toHaveDisplayValue('108');
});

test('a denied photo permission links to the system settings', async () => {
  const { services } = await renderApp({ isOnboarded: false });
  services.imagePicker.outcome = 'denied';
  await pressLabel('Add logo');

  await pressText('Open Settings');

  await waitFor(() => expect(services.links.openedUrls).toEqual(['app-settings:']));
});

test('Skip with typed text asks first', async () => {
  await renderApp({ isOnboarded: false });
  await typeInto('Business name', 'True Li');

  await pressLabel('Skip');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});
