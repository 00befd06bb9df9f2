import { UserFacingError } from '../../domain/errors';
import { formatCount } from '../../domain/text';
import type { components } from './schema.generated';

export type ApiErrorBody = components['schemas']['ErrorResponse'];

type ApiErrorCode = ApiErrorBody['code'];

export const SIGNED_OUT_MESSAGE =
  "You've been signed out. Everything is still on this phone; sign in again to keep backing up.";

const DEFAULT_MESSAGE = "Brushbook's server had a problem. Try again in a few minutes.";

const USER_MESSAGES: Partial<Record<ApiErrorCode, string>> = {
  invalid_code: 'That code is wrong or has expired. Check the newest e-mail, or send a new code.',
  too_many_attempts: 'Too many wrong tries. Send a new code.',
  unauthorized: SIGNED_OUT_MESSAGE,
  backup_not_found: "There's no backup for this account yet.",
  revision_conflict: "Your backup has changes that this phone doesn't have yet.",
  payload_too_large: 'Your data is too large to back up. Your last backup is unchanged.',
  invalid_logo: "Your logo couldn't be backed up. Choose it again in Business setup.",
  mail_unavailable:
    "The e-mail couldn't be sent. Check the address, or try again in a few minutes.",
};

/** These statuses have one meaning, also when a proxy sends them without the API's error body. */
const CODES_BY_STATUS: Partial<Record<number, ApiErrorCode>> = {
  401: 'unauthorized',
  413: 'payload_too_large',
};

function describeRateLimit(retryAfterSeconds: number): string {
  const minuteCount = Math.max(1, Math.ceil(retryAfterSeconds / 60));
  return `Too many tries for now. Try again in ${formatCount(minuteCount, 'minute')}.`;
}

/** A response with an error status. `code` may be undefined when a proxy answered for the server. */
export class ApiError extends UserFacingError {
  readonly code: ApiErrorCode | undefined;
  /** The Retry-After header, or 0. */
  readonly retryAfterSeconds: number;

  constructor(response: Response, body: ApiErrorBody | undefined) {
    const code = CODES_BY_STATUS[response.status] ?? body?.code;
    const retryAfterSeconds = Number(response.headers.get('Retry-After')) || 0;
    super(
      `API request failed with status ${response.status} and code "${code}": ${body?.message}`,
      code === 'rate_limited'
        ? describeRateLimit(retryAfterSeconds)
        : ((code && USER_MESSAGES[code]) ?? DEFAULT_MESSAGE),
    );
    this.code = code;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): error is ApiError {
  return error instanceof ApiError && error.code === code;
}
