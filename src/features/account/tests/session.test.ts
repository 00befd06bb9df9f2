import { CANNED_CODE, createErrorResponse } from '../../../../dev/fakeBackend/FakeBackend';
import { buildQuote } from '../../../../test/support/builders';
import {
  getCredentials,
  sendAuthorizedRequest,
  SESSION_STATE,
} from '../../../shared/infrastructure/api/session';
import { createBackup } from '../../backup/application/createBackup';
import { createPhone, EMAIL, signInPhone } from '../../backup/tests/phones';
import { deleteAccount } from '../application/deleteAccount';
import { requestCode } from '../application/requestCode';
import { signIn } from '../application/signIn';
import { signOut } from '../application/signOut';
import { codeFormSchema, emailFormSchema } from '../domain/signInForms';

test.each([
  '1234 5678',
  ' 1234-5678\n',
  'Your code is 12345678.',
  'Your code is 12345678. Enter it within 10 minutes.',
])('the code "%s" is read', code => {
  expect(codeFormSchema.parse({ code })).toEqual({ code: '12345678' });
});

test('an address is trimmed and lower-cased', () => {
  expect(emailFormSchema.parse({ email: ' Painter@Example.com ' })).toEqual({ email: EMAIL });
});

test("a rate-limited code request counts down the server's delay", async () => {
  const phone = await createPhone();
  phone.backend.overrideNextResponse('POST /auth/request-code', () =>
    createErrorResponse(429, 'rate_limited', { 'Retry-After': '42' }),
  );

  expect(await requestCode(phone, EMAIL)).toEqual({
    email: EMAIL,
    isRateLimited: true,
    resendTimeMs: Date.parse('2027-03-10T12:00:42.000Z'),
  });
});

test("an interrupted sign-in does not pair the old account with the new one's token", async () => {
  const phone = await createPhone();
  await requestCode(phone, 'other@example.com');
  phone.storage.interruptAtWrite(2);

  await expect(signIn(phone, 'other@example.com', CANNED_CODE)).rejects.toThrow();
  expect(await phone.store.getState(SESSION_STATE)).toBeNull();
});

test('signing out revokes the token', async () => {
  const phone = await createPhone();
  const credentials = await getCredentials(phone);

  await signOut(phone);

  await expect(
    sendAuthorizedRequest(phone, credentials, client => client.GET('/backup')),
  ).rejects.toThrow('401');
});

test('signing out works offline', async () => {
  const phone = await createPhone();
  phone.network.setOnline(false);

  await signOut(phone);

  expect(await phone.store.getState(SESSION_STATE)).toBeNull();
  expect(await phone.tokenStorage.getToken()).toBeNull();
});

test('a 401 for an earlier token leaves a newer session signed in', async () => {
  const phone = await createPhone();
  const oldCredentials = await getCredentials(phone);
  await signOut(phone);
  await signInPhone(phone);

  await expect(
    sendAuthorizedRequest(phone, oldCredentials, client => client.GET('/backup')),
  ).rejects.toThrow('401');
  expect(await phone.store.getState(SESSION_STATE)).toMatchObject({ isExpired: false });
});

test('a session whose token has left the keychain asks for sign-in', async () => {
  const phone = await createPhone();
  await phone.tokenStorage.clearToken();

  await expect(getCredentials(phone)).rejects.toThrow('no valid session');
  expect(await phone.store.getState(SESSION_STATE)).toMatchObject({ isExpired: true });
});

test("deleting the account removes the backup and keeps the phone's documents", async () => {
  const phone = await createPhone({ documents: [buildQuote()] });
  await createBackup(phone);

  await deleteAccount(phone);

  expect(phone.backend.findBackup(EMAIL)).toBeUndefined();
  expect(await phone.store.getState(SESSION_STATE)).toBeNull();
  expect(await phone.store.listDocumentIds()).toEqual(['quote-1']);
});

test('a failed account deletion stays signed in', async () => {
  const phone = await createPhone();
  phone.network.faults.isFailing = true;

  await expect(deleteAccount(phone)).rejects.toThrow();
  expect(await phone.store.getState(SESSION_STATE)).toMatchObject({ isExpired: false });
});
