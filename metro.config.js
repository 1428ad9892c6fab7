const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// CanvasKit ships with the web app instead of coming from a CDN.
config.resolver.assetExts.push('wasm');

// The benchmarks keep packages of their own.
config.resolver.blockList.push(/[\\/]tests[\\/]bench[\\/].*/);

module.exports = config;
