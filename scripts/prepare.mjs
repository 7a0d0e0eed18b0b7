import { execSync } from 'node:child_process';
import { realpathSync } from 'node:fs';

// npm runs `prepare` when it packs a tarball or installs from git, and both need the build. It also
// runs it after installing a clone's own dependencies, where `npm start` builds what it needs later.
const { npm_command: command = '', INIT_CWD: calledFrom = '.' } = process.env;
const isOwnInstall =
  !['pack', 'publish'].includes(command) && realpathSync(calledFrom) === realpathSync('.');

if (!isOwnInstall) execSync('npm run --silent build', { stdio: 'inherit' });
