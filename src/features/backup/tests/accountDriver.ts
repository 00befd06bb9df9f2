import { screen } from '@testing-library/react-native';
import { CANNED_CODE, type FakeBackend } from '../../../../dev/fakeBackend/FakeBackend';
import { createFakeServices } from '../../../../dev/standIns/createFakeServices';
import { pressLabel, pressText, typeInto } from '../../../../test/support/screenDriver';
import { renderApp } from '../../../../test/support/renderApp';
import { writeRecords } from '../../../../test/support/store';
import type { Collections } from '../../../shared/domain/collections';
import { requestCode } from '../../account/application/requestCode';
import { signIn } from '../../account/application/signIn';
import { EMAIL } from './phones';

export function renderSignedInApp(backend: FakeBackend, records: Partial<Collections> = {}) {
  return renderApp({
    services: createFakeServices({ fetch: backend.fetch }),
    async seedStore(store, services) {
      await writeRecords(store, records);
      await requestCode(services, EMAIL);
      await signIn({ ...services, store }, EMAIL, CANNED_CODE);
    },
  });
}

/** Starts on any tab. */
export async function openAccount() {
  await pressText('Settings');
  await pressText('Account and backup');
}

/** Starts on the sign-in screen. */
export async function submitEmail(email = EMAIL) {
  await typeInto('E-mail', email);
  await pressLabel('Send code');
}

/** Starts on the sign-in screen, which is pushed above onboarding's own e-mail field. */
export async function completeSignIn() {
  await screen.findByLabelText('Send code');
  await submitEmail();
  await typeInto('Code', CANNED_CODE);
}
