module.exports = require('./scripts/metro-config.cjs').createMetroConfig(__dirname);
