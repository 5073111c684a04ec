const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders = ['src', 'assets', 'server/domain', 'node_modules'].map((directory) =>
  path.resolve(__dirname, '..', directory),
);
// The domain package must take its dependencies from the app, not from the server beside it.
config.resolver.blockList = [...config.resolver.blockList, /[\\/]server[\\/]node_modules[\\/]/];

module.exports = config;
