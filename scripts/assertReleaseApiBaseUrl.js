const { transformSync } = require('@babel/core');

/**
 * Throws unless the `API_BASE_URL` that `dotenvPlugin` inlines is an HTTPS URL. The plugin itself
 * resolves the value, so the check covers the environment and every `.env` file that it reads.
 */
function assertReleaseApiBaseUrl(dotenvPlugin) {
  const { ast } = transformSync("import { API_BASE_URL } from '@env'; API_BASE_URL;", {
    configFile: false,
    plugins: [dotenvPlugin],
    ast: true,
  });
  const apiBaseUrl = ast.program.body[0].expression.value;

  if (!URL.canParse(apiBaseUrl) || new URL(apiBaseUrl).protocol !== 'https:') {
    throw new Error(
      `API_BASE_URL: a release build expects an HTTPS URL, received ${JSON.stringify(apiBaseUrl)}. ` +
        'Set it in .env.production or in the environment.',
    );
  }
}

module.exports = { assertReleaseApiBaseUrl };
