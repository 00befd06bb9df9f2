const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withNativeWind } = require('nativewind/metro');

const UNWATCHED_DIRECTORIES = ['server', 'build', 'coverage', 'test-results'];

function createDirectoryPattern(directoryName) {
  const escapedPath = path.join(__dirname, directoryName).replace(/\W/g, '\\$&');
  return new RegExp(`^${escapedPath}(?:[\\\\/]|$)`);
}

const config = mergeConfig(getDefaultConfig(__dirname), {
  resolver: { blockList: UNWATCHED_DIRECTORIES.map(createDirectoryPattern) },
});

// NativeWind's default rem is 14; Tailwind's scale assumes 16.
module.exports = withNativeWind(config, { input: './global.css', inlineRem: 16 });
