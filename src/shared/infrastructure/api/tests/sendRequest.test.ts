import { createErrorResponse } from '../../../../../dev/fakeBackend/FakeBackend';
import { FakeLifecycle } from '../../../../../dev/standIns/FakeLifecycle';
import { FakeNetwork } from '../../../../../dev/standIns/FakeNetwork';
import { sendRequest } from '../sendRequest';

const TIMEOUT_MESSAGE = 'That took too long. Try again where the signal is stronger.';

function getHealth(
  fetch: typeof globalThis.fetch,
  network = new FakeNetwork(),
  lifecycle = new FakeLifecycle(),
) {
  const services = { apiBaseUrl: 'https://api.brushbook.test', fetch, network, lifecycle };
  return sendRequest(services, client => client.GET('/health'));
}

afterEach(() => jest.useRealTimers());

test('sends nothing while offline', async () => {
  const network = new FakeNetwork();
  const fetch = jest.fn();
  network.setOnline(false);

  await expect(getHealth(fetch, network)).rejects.toMatchObject({
    userMessage: "You're offline; try again when connected.",
  });
  expect(fetch).not.toHaveBeenCalled();
});

test('reports a connection lost during the request as offline', async () => {
  const network = new FakeNetwork();
  const fetch = async () => {
    network.setOnline(false);
    throw new TypeError('Network request failed');
  };

  await expect(getHealth(fetch, network)).rejects.toMatchObject({
    userMessage: "You're offline; try again when connected.",
  });
});

test('aborts a request after 20 seconds', async () => {
  jest.useFakeTimers();
  const fetch = jest.fn().mockReturnValue(new Promise(() => undefined));
  const failure = getHealth(fetch).catch(error => error);

  await jest.advanceTimersByTimeAsync(19_999);
  const [request] = fetch.mock.calls[0];
  expect(request.signal.aborted).toBe(false);
  await jest.advanceTimersByTimeAsync(1);

  expect(request.signal.aborted).toBe(true);
  expect(await failure).toMatchObject({ userMessage: TIMEOUT_MESSAGE });
});

test('time in the background does not count towards the timeout', async () => {
  jest.useFakeTimers();
  const lifecycle = new FakeLifecycle();
  const fetchWithDelay = () =>
    new Promise<Response>(resolve =>
      setTimeout(() => resolve(Response.json({ status: 'ok' })), 61_000),
    );
  const result = getHealth(fetchWithDelay, new FakeNetwork(), lifecycle);
  await jest.advanceTimersByTimeAsync(0);

  lifecycle.setForeground(false);
  await jest.advanceTimersByTimeAsync(60_000);
  lifecycle.setForeground(true);
  await jest.advanceTimersByTimeAsync(1000);

  expect(await result).toEqual({ status: 'ok' });
});

test('times out on a body that never ends', async () => {
  jest.useFakeTimers();
  const failure = getHealth(async () => new Response(new ReadableStream())).catch(error => error);

  await jest.advanceTimersByTimeAsync(20_000);

  expect(await failure).toMatchObject({ userMessage: TIMEOUT_MESSAGE });
});

test.each([
  [
    "a captive portal's page",
    () => new Response('<html>Hotel Wi-Fi</html>'),
    "Couldn't reach Brushbook's server. Check your connection and try again.",
  ],
  [
    "a proxy's error page",
    () => new Response('<html>Bad Gateway</html>', { status: 502 }),
    "Brushbook's server had a problem. Try again in a few minutes.",
  ],
  [
    "a proxy's size limit",
    () => new Response('<html>Request Entity Too Large</html>', { status: 413 }),
    'Your data is too large to back up. Your last backup is unchanged.',
  ],
  [
    'a rate limit',
    () => createErrorResponse(429, 'rate_limited', { 'Retry-After': '130' }),
    'Too many tries for now. Try again in 3 minutes.',
  ],
])('explains %s', async (_title, respond, userMessage) => {
  await expect(getHealth(async () => respond())).rejects.toMatchObject({ userMessage });
});
