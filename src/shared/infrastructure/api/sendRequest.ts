import createClient, { type Client } from 'openapi-fetch';
import { assertOnline } from '../../domain/assertOnline';
import { UserFacingError } from '../../domain/errors';
import type { AppLifecycle } from '../../domain/services';
import type { Services } from '../services';
import { ApiError, type ApiErrorBody } from './ApiError';
import type { paths } from './schema.generated';

const TIMEOUT_MS = 20_000;

export type ApiServices = Pick<Services, 'apiBaseUrl' | 'fetch' | 'network' | 'lifecycle'>;

export type ApiCall<Data> = (
  client: Client<paths>,
) => Promise<{ data?: Data; error?: ApiErrorBody; response: Response }>;

/** Android delivers no response in the background, so the timeout restarts in the foreground. */
function startForegroundTimeout(lifecycle: AppLifecycle, onTimeout: () => void): () => void {
  let timer = setTimeout(onTimeout, TIMEOUT_MS);
  const unsubscribe = lifecycle.subscribe(isForeground => {
    clearTimeout(timer);
    if (isForeground) {
      timer = setTimeout(onTimeout, TIMEOUT_MS);
    }
  });
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(new Error(`no response in ${TIMEOUT_MS} ms`)));
  });
}

/**
 * Resolves with the body of a successful response. The timeout includes reading that body.
 * Every failure is a `UserFacingError`, and an error status is an `ApiError`.
 */
export async function sendRequest<Data>(
  services: ApiServices,
  call: ApiCall<Data>,
  token?: string,
): Promise<Data> {
  await assertOnline(services.network);
  const controller = new AbortController();
  const client = createClient<paths>({
    baseUrl: services.apiBaseUrl,
    fetch: services.fetch,
    headers: token === undefined ? {} : { Authorization: `Bearer ${token}` },
    signal: controller.signal,
  });
  const cancelTimeout = startForegroundTimeout(services.lifecycle, () => controller.abort());
  const { data, error, response } = await Promise.race([
    rejectOnAbort(controller.signal),
    call(client),
  ])
    .finally(cancelTimeout)
    .catch(async (cause: unknown) => {
      await assertOnline(services.network);
      throw new UserFacingError(
        `sendRequest: no complete response from "${services.apiBaseUrl}": ${String(cause)}`,
        controller.signal.aborted
          ? 'That took too long. Try again where the signal is stronger.'
          : "Couldn't reach Brushbook's server. Check your connection and try again.",
      );
    });
  if (!response.ok) {
    throw new ApiError(response, error);
  }
  return data as Data;
}
