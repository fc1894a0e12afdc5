const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// A DOM component is cached with its absolute path, so two checkouts must not share a cache entry.
config.cacheVersion = __dirname;

module.exports = config;
