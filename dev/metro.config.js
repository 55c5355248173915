const path = require('node:path');

const { createMetroConfig } = require('../scripts/metro-config.cjs');

const config = createMetroConfig(__dirname);
// The source is outside this project root; fast refresh needs it watched.
config.watchFolders = [path.resolve(__dirname, '..')];

module.exports = config;
