const { assertReleaseApiBaseUrl } = require('./scripts/assertReleaseApiBaseUrl');

const dotenvPlugin = ['module:react-native-dotenv', { allowlist: ['API_BASE_URL'] }];

module.exports = api => {
  const isMetro = api.caller(caller => caller?.name === 'metro');
  if (isMetro && api.env('production')) {
    assertReleaseApiBaseUrl(dotenvPlugin);
  }

  // NativeWind's preset includes the worklets plugin. Jest compiles no CSS, so it needs only that.
  const isTest = api.env('test');
  return {
    presets: ['module:@react-native/babel-preset', ...(isTest ? [] : ['nativewind/babel'])],
    plugins: [
      dotenvPlugin,
      '@babel/plugin-transform-export-namespace-from',
      ...(isTest ? ['react-native-worklets/plugin'] : []),
    ],
  };
};
