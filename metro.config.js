const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The domain package must take its dependencies from the app, not from the server beside it.
config.resolver.blockList = [...config.resolver.blockList, /[\\/]server[\\/]node_modules[\\/]/];

module.exports = config;
