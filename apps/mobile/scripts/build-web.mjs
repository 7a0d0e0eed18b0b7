import { renameSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { APP_DIR, expo } from './expo.mjs';

// Expo empties its output folder first, so a running server keeps the old build until this one is whole.
const staging = join(APP_DIR, '.expo', 'web-export');
const dist = join(APP_DIR, 'dist');

// A phone's settings stay out of this public bundle, the sandbox's secret above all.
const env = { WEB_BASE_URL: '/app', EXPO_NO_DOTENV: '1', EXPO_PUBLIC_SANDBOX_SECRET: undefined };

expo(['export', '--platform', 'web', '--output-dir', staging], { env });
rmSync(dist, { recursive: true, force: true });
renameSync(staging, dist);
