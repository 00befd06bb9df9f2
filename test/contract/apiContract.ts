import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import createClient from 'openapi-fetch';
import type { paths } from '../../src/shared/infrastructure/api/schema.generated';

export interface ContractTarget {
  baseUrl: string;
  fetch: typeof fetch;
  /** The code of the latest sign-in e-mail to `email`. */
  readCode(email: string): Promise<string>;
}

const PNG_BASE64 = 'iVBORw0KGgoAAAANSUhEUg==';
const SNAPSHOT = {
  formatVersion: 1,
  collections: { customers: [{ id: 'a', updatedAt: '2027-01-05T12:00:00.000Z', name: 'Zoë 🎨' }] },
  termsTexts: [{ title: 'Scope' }],
};

interface Upload {
  snapshot?: Uint8Array;
  logo?: Uint8Array;
  baseRevision?: string;
}

function createApi({ baseUrl, fetch }: ContractTarget, token?: string) {
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  return createClient<paths>({ baseUrl, fetch, headers });
}

type Api = ReturnType<typeof createApi>;

function createEmail() {
  return `${randomUUID()}@example.com`;
}

async function requestCode(target: ContractTarget, email: string) {
  const { response } = await createApi(target).POST('/auth/request-code', { body: { email } });
  assert.equal(response.status, 204);
  return target.readCode(email);
}

function verifyCode(target: ContractTarget, email: string, code: string) {
  return createApi(target).POST('/auth/verify', { body: { email, code } });
}

async function signIn(target: ContractTarget, email = createEmail()) {
  const { data } = await verifyCode(target, email, await requestCode(target, email));
  return { userId: data!.userId, api: createApi(target, data!.token) };
}

function putBackup(api: Api, { snapshot, logo, baseRevision }: Upload = {}) {
  const form = new FormData();
  form.append('snapshot', new Blob([snapshot ?? gzipSync(JSON.stringify(SNAPSHOT))]), 'snapshot');
  if (logo) {
    form.append('logo', new Blob([logo]), 'logo');
  }
  if (baseRevision) {
    form.append('baseRevision', baseRevision);
  }
  return api.PUT('/backup', { body: { snapshot: '' }, bodySerializer: () => form });
}

function assertError(result: { response: Response; error?: { code: string } }, expected: string) {
  assert.equal(`${result.response.status} ${result.error?.code}`, expected);
}

function createWrongCode(code: string) {
  return code === '00000000' ? '11111111' : '00000000';
}

/** The behavior that the app relies on, by test title. Jest and Playwright both run it. */
export const API_CONTRACT: Record<string, (target: ContractTarget) => Promise<void>> = {
  'a malformed or non-ASCII address is refused': async target => {
    for (const email of ['painter', 'painter@example', 'zoë@example.com']) {
      const result = await createApi(target).POST('/auth/request-code', { body: { email } });
      assertError(result, '422 validation_failed');
    }
  },

  'an address is one user in any letter case': async target => {
    const email = createEmail();
    const { userId } = await signIn(target, email);
    assert.equal((await signIn(target, ` ${email.toUpperCase()} `)).userId, userId);
  },

  'a code works once': async target => {
    const email = createEmail();
    const code = await requestCode(target, email);
    assert.equal((await verifyCode(target, email, code)).response.status, 200);
    assertError(await verifyCode(target, email, code), '400 invalid_code');
  },

  'five failed attempts invalidate a code': async target => {
    const email = createEmail();
    const code = await requestCode(target, email);
    for (let attempt = 0; attempt < 5; attempt += 1) {
      assertError(await verifyCode(target, email, createWrongCode(code)), '400 invalid_code');
    }
    assertError(await verifyCode(target, email, code), '429 too_many_attempts');
  },

  'a request without a valid token is unauthorized': async target => {
    assertError(await createApi(target).GET('/backup'), '401 unauthorized');
    assertError(await putBackup(createApi(target, 'unknown')), '401 unauthorized');
  },

  'signing out revokes that token only': async target => {
    const email = createEmail();
    const first = await signIn(target, email);
    const second = await signIn(target, email);
    assert.equal((await first.api.POST('/auth/signout')).response.status, 204);
    assertError(await first.api.GET('/backup'), '401 unauthorized');
    assertError(await second.api.GET('/backup'), '404 backup_not_found');
  },

  'a download equals the upload': async target => {
    const { api } = await signIn(target);
    const { data: receipt } = await putBackup(api, { logo: Buffer.from(PNG_BASE64, 'base64') });
    const { data } = await api.GET('/backup');
    assert.equal(JSON.stringify(data!.snapshot), JSON.stringify(SNAPSHOT));
    assert.equal(data!.logo, PNG_BASE64);
    assert.equal(data!.revision, receipt!.revision);
    assert.equal(data!.savedAt, new Date(receipt!.savedAt).toISOString());
  },

  "one user does not see another's backup": async target => {
    await putBackup((await signIn(target)).api);
    assertError(await (await signIn(target)).api.GET('/backup'), '404 backup_not_found');
  },

  'an upload without a logo removes the stored one': async target => {
    const { api } = await signIn(target);
    const { data } = await putBackup(api, { logo: Buffer.from(PNG_BASE64, 'base64') });
    await putBackup(api, { baseRevision: data!.revision });
    assert.equal((await api.GET('/backup')).data!.logo, null);
  },

  'an absent or outdated base revision is a conflict': async target => {
    const { api } = await signIn(target);
    const baseRevision = (await putBackup(api)).data!.revision;
    await putBackup(api, { baseRevision });
    assertError(await putBackup(api), '409 revision_conflict');
    assertError(await putBackup(api, { baseRevision }), '409 revision_conflict');
  },

  'a base revision is ignored while there is no backup': async target => {
    const { api } = await signIn(target);
    assert.equal((await putBackup(api, { baseRevision: randomUUID() })).response.status, 200);
  },

  'of two concurrent uploads exactly one succeeds': async target => {
    const { api } = await signIn(target);
    const results = await Promise.all([putBackup(api), putBackup(api)]);
    assert.equal(
      results
        .map(({ response }) => response.status)
        .sort()
        .join(),
      '200,409',
    );
  },

  'a malformed snapshot or logo is refused': async target => {
    const { api } = await signIn(target);
    assertError(await putBackup(api, { snapshot: Buffer.from('text') }), '422 invalid_snapshot');
    assertError(await putBackup(api, { snapshot: gzipSync('{}') }), '422 invalid_snapshot');
    assertError(await putBackup(api, { logo: Buffer.from('GIF89a') }), '422 invalid_logo');
  },

  'deleting the account ends its tokens, its backup and its user id': async target => {
    const email = createEmail();
    const { api, userId } = await signIn(target, email);
    await putBackup(api);
    assert.equal((await api.DELETE('/account')).response.status, 204);
    assertError(await api.GET('/backup'), '401 unauthorized');
    const next = await signIn(target, email);
    assert.notEqual(next.userId, userId);
    assertError(await next.api.GET('/backup'), '404 backup_not_found');
  },
};
