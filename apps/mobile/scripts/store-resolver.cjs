// Keeps the `sandbox` folders under src out of store builds.
const { existsSync } = require('node:fs');
const { join, relative, sep } = require('node:path');

const SOURCE = join(__dirname, '..', 'src');

/** The web build is served by the sandbox too, and a release that holds its secret is meant for it. */
function isStoreBuild({ dev }, platform) {
  return platform !== 'web' && !dev && !process.env.EXPO_PUBLIC_SANDBOX_SECRET;
}

function isSandboxOnly(filePath) {
  const folders = relative(SOURCE, filePath).split(sep);
  return folders[0] !== '..' && folders.includes('sandbox');
}

/** Metro's `resolveRequest`. In a store build, a sandbox file gives way to its `.store` twin. */
function resolveRequest(context, moduleName, platform) {
  const found = context.resolveRequest(context, moduleName, platform);
  if (found.type !== 'sourceFile' || !isStoreBuild(context, platform)) return found;
  if (!isSandboxOnly(found.filePath)) return found;

  const twin = found.filePath.replace(/\.tsx?$/, '.store$&');
  if (existsSync(twin)) return { ...found, filePath: twin };
  throw new Error(
    `${context.originModulePath} imports ${moduleName}, which is for the sandbox only and has no .store twin`,
  );
}

module.exports = { resolveRequest };
