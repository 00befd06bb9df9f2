import { hasErrorCode } from '../../../shared/infrastructure/api/ApiError';
import { sendRequest, type ApiServices } from '../../../shared/infrastructure/api/sendRequest';
import type { Dependencies } from '../../../shared/infrastructure/dependencies';

/** The server's interval between two codes for one address. */
const RESEND_INTERVAL_SECONDS = 60;

export interface CodeRequest {
  email: string;
  /** No code was sent, because of earlier requests. The newest earlier code may still be valid. */
  isRateLimited: boolean;
  /** In milliseconds since the epoch. */
  resendTimeMs: number;
}

export async function requestCode(
  dependencies: ApiServices & Pick<Dependencies, 'clock'>,
  email: string,
): Promise<CodeRequest> {
  const getResendTimeMs = (delaySeconds: number): number =>
    dependencies.clock.getNow().getTime() + delaySeconds * 1000;
  try {
    await sendRequest(dependencies, client =>
      client.POST('/auth/request-code', { body: { email } }),
    );
    return { email, isRateLimited: false, resendTimeMs: getResendTimeMs(RESEND_INTERVAL_SECONDS) };
  } catch (error) {
    if (hasErrorCode(error, 'rate_limited')) {
      return { email, isRateLimited: true, resendTimeMs: getResendTimeMs(error.retryAfterSeconds) };
    }
    throw error;
  }
}
