import { renameSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { APP_DIR, expo } from './expo.mjs';

// Expo empties its output folder first, so a running server keeps the old build until this one is whole.
const staging = join(APP_DIR, '.expo', 'web-export');
const dist = join(APP_DIR, 'dist');

expo(['export', '--platform', 'web', '--output-dir', staging]);
rmSync(dist, { recursive: true, force: true });
renameSync(staging, dist);
