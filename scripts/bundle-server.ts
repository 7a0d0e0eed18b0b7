import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';
import { dependencies } from '../package.json';

/**
 * Bundles our own workspaces, which a user's install does not have, and leaves libraries to npm.
 * Splitting keeps the sandbox in a chunk that `serve` never loads. It takes well under a second.
 */
export async function bundleServer(outdir = 'apps/server/dist'): Promise<void> {
  await build({
    absWorkingDir: fileURLToPath(new URL('..', import.meta.url)),
    entryPoints: { cli: 'cli/main.ts', 'import-worker': 'apps/server/src/import-tasks.ts' },
    outdir,
    chunkNames: '[name]-[hash]',
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    external: Object.keys(dependencies),
    logLevel: 'warning',
  });
}
