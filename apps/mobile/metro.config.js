const { cpSync } = require('node:fs');
const { join } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { resolveRequest } = require('./scripts/store-resolver.cjs');

// Metro cannot bundle a module worker, so the web map's is served as a static file.
cpSync(
  require.resolve('maplibre-gl/dist/maplibre-gl-worker.mjs'),
  join(__dirname, 'public/maplibre-gl-worker.mjs'),
);

const config = getDefaultConfig(__dirname);
config.resolver.resolveRequest = resolveRequest;

module.exports = config;
