const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// CanvasKit ships with the web app instead of coming from a CDN.
config.resolver.assetExts.push('wasm');

module.exports = config;
