import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/standIns/createFakeServices';
import { pressLabel } from '../../../test/support/screenDriver';
import { renderApp } from '../../../test/support/renderApp';

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation());

test('Retry opens the app after storage failed at launch', async () => {
  const services = createFakeServices();
  services.storage.readFaults.isFailing = true;
  await renderApp({ services, isOnboarded: false });
  services.storage.readFaults.isFailing = false;

  await pressLabel('Retry');

  expect(await screen.findByText('Welcome to Brushbook')).toBeOnTheScreen();
});

test('data from a newer version asks for an update', async () => {
  const services = createFakeServices();
  await services.storage.setMany({ 'state/formatVersion': '{"formatVersion":99,"value":99}' });

  await renderApp({ services, isOnboarded: false });

  expect(screen.getByText(/Update the app to open it/)).toBeOnTheScreen();
});
