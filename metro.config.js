const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withNativeWind } = require('nativewind/metro');

const UNWATCHED_DIRECTORIES = ['server', 'build', 'coverage', 'test-results'];

function createDirectoryPattern(directoryName) {
  const escapedPath = path.join(__dirname, directoryName).replace(/\W/g, '\\$&');
  return new RegExp(`^${escapedPath}(?:[\\\\/]|$)`);
}

// @hookform/resolvers requires react-hook-form's CommonJS build, while the app imports its ES module.
// Resolving both as imports bundles one copy.
function resolveRequest(context, moduleName, platform) {
  const isESMImport = context.isESMImport || moduleName === 'react-hook-form';
  return context.resolveRequest({ ...context, isESMImport }, moduleName, platform);
}

const config = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines this variable, and Metro's transform cache is not keyed on the environment.
  cacheVersion: `API_BASE_URL=${process.env.API_BASE_URL ?? ''}`,
  resolver: { blockList: UNWATCHED_DIRECTORIES.map(createDirectoryPattern), resolveRequest },
});

// NativeWind's default rem is 14; Tailwind's scale assumes 16.
module.exports = withNativeWind(config, { input: './global.css', inlineRem: 16 });
