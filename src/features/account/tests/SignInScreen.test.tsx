import { screen } from '@testing-library/react-native';
import { KeyboardAvoidingView } from 'react-native';
import { FakeBackend } from '../../../../dev/fakeBackend/FakeBackend';
import { createFakeServices } from '../../../../dev/standIns/createFakeServices';
import { pressLabel, typeInto } from '../../../../test/support/screenDriver';
import { renderApp } from '../../../../test/support/renderApp';
import { openAccount, submitEmail } from '../../backup/tests/accountDriver';

async function openSignIn() {
  const app = await renderApp({ services: createFakeServices({ fetch: new FakeBackend().fetch }) });
  await openAccount();
  await pressLabel('Sign in with e-mail');
  return app;
}

test('a malformed address gets a message and stays in the field', async () => {
  await openSignIn();

  await submitEmail('painter@');

  expect(
    await screen.findByText('Enter an e-mail address like name@example.com.'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('painter@');
});

test('after a wrong code, the right one pasted with a space signs in', async () => {
  await openSignIn();
  await submitEmail(' Painter@Example.com ');
  await typeInto('Code', '11111111');
  await screen.findByText(/That code is wrong or has expired/);

  await typeInto('Code', '2468 1357');

  expect(await screen.findByText('painter@example.com')).toBeOnTheScreen();
});

test('a new code can be sent when the countdown ends', async () => {
  const { services } = await openSignIn();
  await submitEmail();
  await screen.findByText('Send a new code in 1:00');

  services.clock.advanceTime(60_000);
  await pressLabel('Send a new code');

  expect(await screen.findByText('New code sent')).toBeOnTheScreen();
  expect(screen.getByText('Send a new code in 1:00')).toBeOnTheScreen();
});

test('a new code empties the field', async () => {
  const { services } = await openSignIn();
  await submitEmail();
  await typeInto('Code', '1111');
  services.clock.advanceTime(60_000);

  await pressLabel('Send a new code');

  await screen.findByText('New code sent');
  expect(screen.getByLabelText('Code')).toHaveDisplayValue('');
});

test('Back from the code step keeps the address', async () => {
  await openSignIn();
  await submitEmail('painter@example.com');
  await screen.findByLabelText('Code');

  await pressLabel('Back');

  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('painter@example.com');
});

test('the code step mounts no new KeyboardAvoidingView', async () => {
  await openSignIn();
  await screen.findByLabelText('E-mail');
  const mountSpy = jest.spyOn(KeyboardAvoidingView.prototype, 'componentDidMount');

  await submitEmail();

  await screen.findByLabelText('Code');
  expect(mountSpy).toHaveBeenCalledTimes(0);
});
