import { spawnSync } from 'node:child_process';

// A child process, because Babel caches the configuration and the environment that it read.
function loadReleaseBabelConfig(apiBaseUrl) {
  const script = `require('@babel/core').loadOptions({ caller: { name: 'metro' } })`;
  return spawnSync(process.execPath, ['--eval', script], {
    env: { NODE_ENV: 'production', API_BASE_URL: apiBaseUrl },
    encoding: 'utf8',
  });
}

test('a release bundle accepts an HTTPS address', () => {
  expect(loadReleaseBabelConfig('https://api.example.com').status).toBe(0);
});

test.each(['http://api.example.com', 'api.example.com', 'https://'])(
  'a release bundle refuses the address "%s"',
  apiBaseUrl => {
    const { status, stderr } = loadReleaseBabelConfig(apiBaseUrl);

    expect(status).toBe(1);
    expect(stderr).toContain(`expects an HTTPS URL, received "${apiBaseUrl}"`);
  },
);
