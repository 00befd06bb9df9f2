import { fromByteArray } from 'base64-js';
import { gunzipSync, strFromU8 } from 'fflate';
import { z } from 'zod';
import { createId } from '../../src/shared/domain/createId';
import type { Clock } from '../../src/shared/domain/services';
import type { components } from '../../src/shared/infrastructure/api/schema.generated';

type Schemas = components['schemas'];

/** The code that every sign-in e-mail would contain. */
export const CANNED_CODE = '24681357';

const MAX_CODE_ATTEMPTS = 5;
const IMAGE_SIGNATURES_BASE64 = ['iVBORw0KGg', '/9j/'];

const emailSchema = z.string().trim().toLowerCase().regex(z.regexes.html5Email).regex(/@.+\./);
const codeRequestSchema = z.object({ email: emailSchema });
const verifyRequestSchema = z.object({ email: emailSchema, code: z.string() });
const envelopeSchema = z.object({
  formatVersion: z.int().positive(),
  collections: z.record(z.string(), z.array(z.object({ id: z.string(), updatedAt: z.string() }))),
});

export function createErrorResponse(
  status: number,
  code: Schemas['ErrorResponse']['code'],
  headers: Record<string, string> = {},
): Response {
  return Response.json({ code, message: `FakeBackend: ${code}` }, { status, headers });
}

function createEmptyResponse(): Response {
  return new Response(null, { status: 204 });
}

async function readFilePart(form: FormData, name: string): Promise<Uint8Array | null> {
  const part = form.get(name);
  return part && typeof part !== 'string' ? new Uint8Array(await part.arrayBuffer()) : null;
}

function parseSnapshot(gzipBytes: Uint8Array): Schemas['Snapshot'] | null {
  try {
    const snapshot = JSON.parse(strFromU8(gunzipSync(gzipBytes)));
    envelopeSchema.parse(snapshot);
    return snapshot;
  } catch {
    return null;
  }
}

/**
 * The API in memory, without rate or size limits. Pass `fetch` to `createFakeServices`; phones
 * that share an instance share its accounts. test/contract holds it to the real server.
 */
export class FakeBackend {
  /** Such as "PUT /backup", in the order of arrival. */
  readonly requestLog: string[] = [];
  private readonly clock: Clock;
  private readonly attemptCountByEmail = new Map<string, number>();
  private readonly userIdByEmail = new Map<string, string>();
  private readonly emailByToken = new Map<string, string>();
  private readonly backupByEmail = new Map<string, Schemas['Backup']>();
  private readonly overrides = new Map<string, () => Response | Promise<Response>>();

  constructor(clock: Clock = { getNow: () => new Date() }) {
    this.clock = clock;
  }

  readonly fetch: typeof fetch = async (input, options) => {
    const request = new Request(input, options);
    const route = `${request.method} ${new URL(request.url).pathname}`;
    this.requestLog.push(route);
    const override = this.overrides.get(route);
    this.overrides.delete(route);
    return override ? override() : this.handleRequest(route, request);
  };

  /** The stored backup itself, which a test may alter. */
  findBackup(email: string): Schemas['Backup'] | undefined {
    return this.backupByEmail.get(email);
  }

  /** Answers the next request to `route`, such as "GET /backup", with `respond`. */
  overrideNextResponse(route: string, respond: () => Response | Promise<Response>): void {
    this.overrides.set(route, respond);
  }

  revokeAllTokens(): void {
    this.emailByToken.clear();
  }

  private async handleRequest(route: string, request: Request): Promise<Response> {
    if (route === 'POST /auth/request-code') {
      return this.requestCode(await request.json());
    }
    if (route === 'POST /auth/verify') {
      return this.verifyCode(await request.json());
    }
    const token = request.headers.get('Authorization')?.replace('Bearer ', '') ?? '';
    const email = this.emailByToken.get(token);
    if (email === undefined) {
      return createErrorResponse(401, 'unauthorized');
    }
    switch (route) {
      case 'POST /auth/signout':
        this.emailByToken.delete(token);
        return createEmptyResponse();
      case 'DELETE /account':
        return this.deleteAccount(email);
      case 'PUT /backup':
        // React Native's typings declare a FormData without the methods that read it.
        return this.putBackup(email, (await request.formData()) as unknown as FormData);
      case 'GET /backup':
        return this.backupByEmail.has(email)
          ? Response.json(this.backupByEmail.get(email))
          : createErrorResponse(404, 'backup_not_found');
      default:
        return createErrorResponse(404, 'not_found');
    }
  }

  private requestCode(body: unknown): Response {
    const { data } = codeRequestSchema.safeParse(body);
    if (!data) {
      return createErrorResponse(422, 'validation_failed');
    }
    this.attemptCountByEmail.set(data.email, 0);
    return createEmptyResponse();
  }

  private verifyCode(body: unknown): Response {
    const { data } = verifyRequestSchema.safeParse(body);
    if (!data) {
      return createErrorResponse(422, 'validation_failed');
    }
    const attemptCount = this.attemptCountByEmail.get(data.email);
    if (attemptCount === undefined) {
      return createErrorResponse(400, 'invalid_code');
    }
    if (attemptCount >= MAX_CODE_ATTEMPTS) {
      return createErrorResponse(429, 'too_many_attempts');
    }
    if (data.code.replace(/\D/g, '') !== CANNED_CODE) {
      this.attemptCountByEmail.set(data.email, attemptCount + 1);
      return createErrorResponse(400, 'invalid_code');
    }
    const session = { token: createId(), userId: this.userIdByEmail.get(data.email) ?? createId() };
    this.attemptCountByEmail.delete(data.email);
    this.userIdByEmail.set(data.email, session.userId);
    this.emailByToken.set(session.token, data.email);
    return Response.json(session satisfies Schemas['Session']);
  }

  private deleteAccount(email: string): Response {
    this.userIdByEmail.delete(email);
    this.backupByEmail.delete(email);
    for (const [token, tokenEmail] of this.emailByToken) {
      if (tokenEmail === email) {
        this.emailByToken.delete(token);
      }
    }
    return createEmptyResponse();
  }

  private async putBackup(email: string, form: FormData): Promise<Response> {
    const snapshotBytes = await readFilePart(form, 'snapshot');
    const logoBytes = await readFilePart(form, 'logo');
    if (!snapshotBytes) {
      return createErrorResponse(422, 'validation_failed');
    }
    const snapshot = parseSnapshot(snapshotBytes);
    if (!snapshot) {
      return createErrorResponse(422, 'invalid_snapshot');
    }
    const logo = logoBytes && fromByteArray(logoBytes);
    if (logo !== null && !IMAGE_SIGNATURES_BASE64.some(prefix => logo.startsWith(prefix))) {
      return createErrorResponse(422, 'invalid_logo');
    }
    const previous = this.backupByEmail.get(email);
    if (previous && previous.revision !== form.get('baseRevision')) {
      return createErrorResponse(409, 'revision_conflict');
    }
    const receipt = { revision: createId(), savedAt: this.clock.getNow().toISOString() };
    this.backupByEmail.set(email, { ...receipt, snapshot, logo });
    return Response.json(receipt satisfies Schemas['BackupReceipt']);
  }
}
