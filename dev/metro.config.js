const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The source is outside this project root; fast refresh needs it watched.
config.watchFolders = [path.resolve(__dirname, '..')];

module.exports = config;
