const { cpSync } = require('node:fs');
const { join } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

// Metro cannot bundle a module worker, so the web map's is served as a static file.
cpSync(
  require.resolve('maplibre-gl/dist/maplibre-gl-worker.mjs'),
  join(__dirname, 'public/maplibre-gl-worker.mjs'),
);

module.exports = getDefaultConfig(__dirname);
