const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

// Fails the release build here; src/config/environment.ts could only fail at launch.
const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
if (process.env.NODE_ENV === 'production' && !apiUrl.startsWith('https://')) {
  throw new Error(`EXPO_PUBLIC_API_URL must start with https:// in a release, got "${apiUrl}"`);
}

const config = getDefaultConfig(__dirname);

// The values are inlined into cached modules, so a build must not reuse another build's cache.
config.cacheVersion = [apiUrl, process.env.EXPO_PUBLIC_MAPBOX_TOKEN].join();

// The server's virtual environment and the generated output hold many files that Metro would watch.
const escapeRegExp = (text) => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
config.resolver.blockList = [
  ...config.resolver.blockList,
  ...['server', 'build', '.dev'].map(
    (directory) => new RegExp(`^${escapeRegExp(path.join(__dirname, directory, path.sep))}`),
  ),
];

module.exports = config;
